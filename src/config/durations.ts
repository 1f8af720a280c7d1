export const durationsMs = {
  /** From a correct tap to the next card, unless speech lasts longer. */
  autoAdvance: 1500,
  /** Options ignore taps for this long after an auto-advance. */
  inputGuard: 400,
  idleRepeat: 10_000,
  wiggle: 400,
  hintPulse: 650,
  optionStagger: 70,
  tilePulse: 850,
  ringFill: 700,
  /** Unless its narration and sound last longer. */
  stickerReward: 3000,
  sectionCelebration: 3200,

  /** The playback queue abandons a player call after this long. */
  playerCallTimeout: 3000,
  /** Added to a clip's duration before the playback queue assumes a lost end event. */
  playbackWatchdogMargin: 700,

  playTimeSaveInterval: 4000,
  storageRetryDelay: 3000,

  gateTimeout: 30_000,
  gateLockout: 60_000,
  /** Parent screens close after this long in the background. */
  parentAreaTimeout: 5 * 60_000,
  /** Replaces `parentAreaTimeout` under a permission dialog or a store sheet. */
  systemDialogTimeout: 30 * 60_000,

  minRecording: 300,
  maxRecording: 5000,

  billingTimeout: 30_000,
  /** The ownership check that precedes a timeout message. */
  ownershipCheckTimeout: 2000,
} as const;
