import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { durationsMs } from '../config/durations';
import { useAppRuntime } from '../state/appRuntimeContext';
import { saveWrongTap } from '../state/recordActions';
import {
  getCountSequence,
  getListenSequence,
  getPraiseSequence,
  getTryAgainSequence,
} from '../voice/cardSequences';
import type { ScreenAudio } from './useScreenAudio';
import type { SectionPlay } from './useSectionPlay';

export interface CardTaps {
  tapPicture: () => void;
  tapObject: (objectIndex: number) => void;
  beginOptionTouch: (optionId: string) => void;
  tapOption: (optionId: string) => void;
}

/** Returns stable tap handlers for the current card. Each calls the player synchronously. */
export function useCardTaps(
  { visit, completeCurrentCard, showPendingReward }: SectionPlay,
  playSequence: ScreenAudio['playSequence'],
): CardTaps {
  const { card, sessionStore, touchArbiter, dispatchEvent } = visit;
  const { recordStore, services, pickPraise } = useAppRuntime();

  function isAcceptingTaps(): boolean {
    const isInputGuarded =
      visit.trigger === 'autoAdvance' &&
      performance.now() - visit.openedAtMs < durationsMs.inputGuard;
    return sessionStore.getState().phase === 'waiting' && !isInputGuarded;
  }

  function handlePlaybackEnd(): void {
    dispatchEvent({ type: 'playbackEnded' });
  }

  function handleCorrectOption(): void {
    const praise = pickPraise();
    playSequence(getPraiseSequence(card, praise, recordStore.getState()), handlePlaybackEnd);
    dispatchEvent({ type: 'correctOptionTapped', praise });
    completeCurrentCard();
  }

  function handleWrongOption(optionId: string): void {
    playSequence(getTryAgainSequence(card, recordStore.getState()), handlePlaybackEnd);
    services.haptics.triggerLightImpact();
    dispatchEvent({ type: 'wrongOptionTapped', optionId });
    saveWrongTap(recordStore, card.id);
  }

  const tapPicture = useLatestCallback(() => {
    if (card.mode !== 'listen' || !isAcceptingTaps()) {
      return;
    }
    playSequence(getListenSequence(card, recordStore.getState()), () => {
      completeCurrentCard();
      showPendingReward();
      handlePlaybackEnd();
    });
    dispatchEvent({ type: 'pictureTapped' });
  });

  const tapObject = useLatestCallback((objectIndex: number) => {
    if (!isAcceptingTaps()) {
      return;
    }
    dispatchEvent({ type: 'objectTapped', objectIndex });
    const count = sessionStore.getState().countedIndexes.indexOf(objectIndex) + 1;
    playSequence(getCountSequence(count, recordStore.getState()));
  });

  const beginOptionTouch = useLatestCallback(touchArbiter.beginTouch);

  const tapOption = useLatestCallback((optionId: string) => {
    if (!isAcceptingTaps() || !touchArbiter.claimAttempt(optionId)) {
      return;
    }
    if (optionId === card.correctOptionId) {
      handleCorrectOption();
    } else {
      handleWrongOption(optionId);
    }
  });

  return useMemo(
    () => ({ tapPicture, tapObject, beginOptionTouch, tapOption }),
    [tapPicture, tapObject, beginOptionTouch, tapOption],
  );
}
