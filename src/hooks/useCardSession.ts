import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { durationsMs } from '../config/durations';
import { getSection } from '../content/lookup';
import { isReadyToAdvance, type CardSession } from '../domain/cardSession';
import { useAppRuntime } from '../state/appRuntime';
import { getPromptSequence } from '../voice/cardSequences';
import { getNarrationClip } from '../voice/clips';
import { useCardTaps, type CardTaps } from './useCardTaps';
import { useIdleTimer } from './useIdleTimer';
import { useIsScreenActive } from './useIsScreenActive';
import { useScreenAudio } from './useScreenAudio';
import type { SectionPlay } from './useSectionPlay';
import { useTimeout } from './useTimeout';

interface CardSessionControls {
  session: CardSession;
  taps: CardTaps;
  replayPrompt: () => void;
  restartIdleTimer: () => void;
}

/** Runs the current card: its prompt and its timers. Both stop while the card is covered. */
export function useCardSession(sectionPlay: SectionPlay): CardSessionControls {
  const { visit, rewardSticker, moveToCard } = sectionPlay;
  const { card, sessionStore, dispatchEvent } = visit;
  const { records } = useAppRuntime();
  const { playSequence, stopSequence } = useScreenAudio();
  const isActive = useIsScreenActive() && rewardSticker === null;
  const session = useStore(sessionStore);
  const taps = useCardTaps(sectionPlay, playSequence);
  const hasSpokenTitle = useRef(false);

  const speakPrompt = useCallback(() => {
    if (sessionStore.getState().phase === 'waiting') {
      playSequence(getPromptSequence(card, records.getState()));
    }
  }, [card, sessionStore, records, playSequence]);

  const speakIntroduction = useEffectEvent(() => {
    if (!hasSpokenTitle.current) {
      hasSpokenTitle.current = true;
      const currentRecords = records.getState();
      const titleClip = getNarrationClip(
        getSection(card.sectionId).titleAudio,
        currentRecords.settings.language,
      );
      playSequence([titleClip, ...getPromptSequence(card, currentRecords)]);
    } else if (card.mode !== 'listen') {
      speakPrompt();
    }
  });
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    speakIntroduction();
    return () => {
      stopSequence();
      dispatchEvent({ type: 'playbackEnded' });
    };
  }, [isActive, dispatchEvent, stopSequence]);

  const handleIdle = useCallback(() => {
    speakPrompt();
    dispatchEvent({ type: 'idleTimeoutElapsed' });
  }, [speakPrompt, dispatchEvent]);
  const restartIdleTimer = useIdleTimer(
    isActive && session.phase === 'waiting' && session.idleRepeat === 'pending',
    handleIdle,
  );
  // A screen reader taps without a touch event, so every change of the session counts as a touch.
  useEffect(restartIdleTimer, [session, restartIdleTimer]);

  useTimeout(isActive && session.phase === 'answered', durationsMs.autoAdvance, () =>
    dispatchEvent({ type: 'advanceDelayElapsed' }),
  );
  const mustAdvance = isActive && isReadyToAdvance(session);
  const advanceCard = useEffectEvent(() => moveToCard(card.order + 1, 'autoAdvance'));
  useEffect(() => {
    if (mustAdvance) {
      advanceCard();
    }
  }, [mustAdvance]);

  function replayPrompt(): void {
    speakPrompt();
    dispatchEvent({ type: 'replayTapped' });
  }

  return { session, taps, replayPrompt, restartIdleTimer };
}
