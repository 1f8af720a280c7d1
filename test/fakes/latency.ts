/** Resolves after `latencyMs`, and without a timer when it is 0. */
export async function waitForLatency(latencyMs: number) {
  if (latencyMs > 0) {
    await new Promise(resolve => setTimeout(resolve, latencyMs));
  }
}
