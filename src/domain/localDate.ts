/** Returns the date of `time` in the device's time zone, as YYYY-MM-DD. */
export function getLocalDate(time: Date): string {
  const month = String(time.getMonth() + 1).padStart(2, '0');
  const day = String(time.getDate()).padStart(2, '0');
  return `${time.getFullYear()}-${month}-${day}`;
}

/** Returns the start of the local day `dayOffset` calendar days after `time`. */
export function getDayStart(time: Date, dayOffset: number): Date {
  return new Date(time.getFullYear(), time.getMonth(), time.getDate() + dayOffset);
}
