import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { useStore } from 'zustand';
import { getSection } from '../content/lookup';
import type { CardSession } from '../domain/cardSession';
import { useAppRuntime } from '../state/appRuntimeContext';
import { getPromptSequence } from '../voice/cardSequences';
import { getNarrationClip } from '../voice/clips';
import { useAutoAdvance } from './useAutoAdvance';
import { useCardTaps, type CardTaps } from './useCardTaps';
import { useIdleTimer } from './useIdleTimer';
import { useIsScreenActive } from './useIsScreenActive';
import { useScreenAudio } from './useScreenAudio';
import type { SectionPlay } from './useSectionPlay';

interface CardSessionControls {
  session: CardSession;
  taps: CardTaps;
  replayPrompt: () => void;
  restartIdleTimer: () => void;
}

/** Runs the current card: its prompt and its timers. Both stop while the card is covered. */
export function useCardSession(sectionPlay: SectionPlay): CardSessionControls {
  const { visit, rewardSticker } = sectionPlay;
  const { card, sessionStore, dispatchEvent } = visit;
  const { recordStore } = useAppRuntime();
  const { playSequence, stopSequence } = useScreenAudio();
  const isActive = useIsScreenActive() && rewardSticker === null;
  const session = useStore(sessionStore);
  const taps = useCardTaps(sectionPlay, playSequence);
  const hasSpokenTitle = useRef(false);

  const speakPrompt = useCallback(() => {
    if (sessionStore.getState().phase === 'waiting') {
      playSequence(getPromptSequence(card, recordStore.getState()));
    }
  }, [card, sessionStore, recordStore, playSequence]);

  const speakIntroduction = useEffectEvent(() => {
    if (!hasSpokenTitle.current) {
      hasSpokenTitle.current = true;
      const currentRecords = recordStore.getState();
      const titleClip = getNarrationClip(
        getSection(card.sectionId).titleAudio,
        currentRecords.settings.language,
      );
      playSequence([titleClip, ...getPromptSequence(card, currentRecords)]);
    } else if (card.mode !== 'listen') {
      speakPrompt();
    }
  });
  // Speaks for each new visit, and again when a covered card becomes active.
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    speakIntroduction();
    return () => {
      stopSequence();
      visit.dispatchEvent({ type: 'playbackEnded' });
    };
  }, [isActive, visit, stopSequence]);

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

  useAutoAdvance(sectionPlay, session, isActive);

  function replayPrompt(): void {
    speakPrompt();
    dispatchEvent({ type: 'replayTapped' });
  }

  return { session, taps, replayPrompt, restartIdleTimer };
}
