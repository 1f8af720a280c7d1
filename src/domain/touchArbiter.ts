/** Lets one of several overlapping touches count as the attempt: the first that is released. */
export interface TouchArbiter {
  beginTouch(optionId: string): void;
  /** Returns false when another attempt was made while this touch was down. */
  claimAttempt(optionId: string): boolean;
}

export function createTouchArbiter(): TouchArbiter {
  const attemptCountsAtTouchDown = new Map<string, number>();
  let attemptCount = 0;

  return {
    beginTouch(optionId) {
      attemptCountsAtTouchDown.set(optionId, attemptCount);
    },
    claimAttempt(optionId) {
      // A screen reader activates an option without a touch.
      const attemptCountAtTouchDown = attemptCountsAtTouchDown.get(optionId) ?? attemptCount;
      attemptCountsAtTouchDown.delete(optionId);
      if (attemptCountAtTouchDown !== attemptCount) {
        return false;
      }
      attemptCount += 1;
      return true;
    },
  };
}
