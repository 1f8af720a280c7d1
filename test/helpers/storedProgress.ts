export function getSavedCompletedIds(device): string[] {
  const cardProgress = device.storage.readRecord('progress')?.cardProgress ?? [];
  return cardProgress.filter(entry => entry.completed).map(entry => entry.cardId);
}

export function getSavedSeconds(device, date = '2027-01-15'): number {
  return (
    device.storage.readRecord('playDays')?.find(playDay => playDay.date === date)?.secondsPlayed ??
    0
  );
}
