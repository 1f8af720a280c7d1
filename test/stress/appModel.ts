import { screen } from '@testing-library/react-native';
import { getCard } from '../../src/content/lookup';
import { getSavedCompletedIds } from '../helpers/storedProgress';
import { getVisibleScreen, isParentScreen } from '../helpers/visibleScreen';

/** What the actions so far entitle the app to do, and what it has saved. */
export function createAppModel() {
  return {
    screenName: 'Home',
    hasPassedGate: false,
    hasRedeemedValidCode: false,
    /** True from a confirmation until its effect is in storage. */
    isResetPending: false,
    isDeletePending: false,
    savedCardIds: [],
    savedWordIds: [],
    hasSavedFullAccess: false,
    visitedScreens: new Set(),
  };
}

function checkSavedRecords(model, device) {
  const savedCardIds = getSavedCompletedIds(device);
  const recordings = device.storage.readRecord('recordings') ?? [];
  const savedWordIds = recordings
    .filter(({ fileName }) => device.recordingFiles.fileNames.has(fileName))
    .map(({ wordId }) => wordId);
  const hasSavedFullAccess = device.storage.readRecord('entitlement')?.state === 'full';
  const earnedStickers = device.storage.readRecord('progress')?.earnedStickers ?? [];

  const hasLostCards = model.savedCardIds.some(cardId => !savedCardIds.includes(cardId));
  const hasLostRecordings = model.savedWordIds.some(wordId => !savedWordIds.includes(wordId));
  expect({
    hasLostCards: hasLostCards && !model.isResetPending,
    hasLostRecordings: hasLostRecordings && !model.isDeletePending,
    hasLostFullAccess: model.hasSavedFullAccess && !hasSavedFullAccess,
  }).toEqual({ hasLostCards: false, hasLostRecordings: false, hasLostFullAccess: false });
  expect(earnedStickers).toHaveLength(Math.min(36, Math.floor(savedCardIds.length / 10)));

  model.isResetPending &&=
    !hasLostCards && (savedCardIds.length > 0 || device.storage.latencyMs > 0);
  model.isDeletePending &&= !hasLostRecordings;
  Object.assign(model, { savedCardIds, savedWordIds, hasSavedFullAccess });
}

function checkCardAccess(model, device) {
  const mountedCards = screen
    .queryAllByTestId(/^card-/, { includeHiddenElements: true })
    .map(element => getCard(element.props.testID.replace('card-', '')));
  const mayBeUnlocked = device.billing.paidOrder !== null || model.hasRedeemedValidCode;

  expect(mountedCards.length).toBeLessThanOrEqual(3);
  expect(mountedCards.filter(card => card.order >= 10 && !mayBeUnlocked)).toEqual([]);
}

function checkGate(model) {
  model.screenName = getVisibleScreen();
  model.visitedScreens.add(model.screenName);
  model.hasPassedGate &&= isParentScreen(model.screenName);

  expect(isParentScreen(model.screenName)).toBe(model.hasPassedGate);
}

/** Throws when an invariant is broken. The crash fallback counts, since it is no known screen. */
export function checkInvariants(model, device) {
  checkSavedRecords(model, device);
  checkCardAccess(model, device);
  checkGate(model);
  // The player holds one clip, so a second can only play when two calls overlap.
  expect(device.audioPlayer.hasOverlappingCalls).toBe(false);
}
