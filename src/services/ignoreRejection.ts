/** Resolves when `promise` settles. Each caller states why a rejection needs no handling. */
export async function ignoreRejection(promise: Promise<unknown>): Promise<void> {
  await promise.catch(() => undefined);
}
