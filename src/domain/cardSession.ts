import type { SpokenLine } from '../content/types';

const HINT_WRONG_TAP_COUNT = 2;

/** The state of one visit to one card. */
export interface CardSession {
  /** `listening`: a listen card plays its name and sound. `answered`: the correct option was tapped. */
  phase: 'waiting' | 'listening' | 'answered';
  /** One entry per wrong tap. */
  wrongOptionIds: string[];
  /** Whether the narrator's response to a wrong tap is playing. */
  isAskingAgain: boolean;
  /** The indexes of the objects that the child has counted, in counting order. */
  countedIndexes: number[];
  /** `showing` lasts from the idle repeat to the next tap. There is one idle repeat per visit. */
  idleRepeat: 'pending' | 'showing' | 'done';
  praise: SpokenLine | null;
  hasPraiseEnded: boolean;
  hasAdvanceDelayElapsed: boolean;
}

export type CardEvent =
  | { type: 'replayTapped' }
  | { type: 'pictureTapped' }
  | { type: 'objectTapped'; objectIndex: number }
  | { type: 'wrongOptionTapped'; optionId: string }
  | { type: 'correctOptionTapped'; praise: SpokenLine }
  | { type: 'playbackEnded' }
  | { type: 'advanceDelayElapsed' }
  | { type: 'idleTimeoutElapsed' };

export const INITIAL_CARD_SESSION: CardSession = {
  phase: 'waiting',
  wrongOptionIds: [],
  isAskingAgain: false,
  countedIndexes: [],
  idleRepeat: 'pending',
  praise: null,
  hasPraiseEnded: false,
  hasAdvanceDelayElapsed: false,
};

/** Applies `changes` of a tap, which only a waiting card accepts. */
function applyTap(session: CardSession, changes: Partial<CardSession>): CardSession {
  if (session.phase !== 'waiting') {
    return session;
  }
  const idleRepeat = session.idleRepeat === 'showing' ? 'done' : session.idleRepeat;
  return { ...session, isAskingAgain: false, ...changes, idleRepeat };
}

export function reduceCardSession(session: CardSession, event: CardEvent): CardSession {
  switch (event.type) {
    case 'replayTapped':
      return applyTap(session, {});
    case 'pictureTapped':
      return applyTap(session, { phase: 'listening' });
    case 'objectTapped':
      return applyTap(session, {
        countedIndexes: [...new Set([...session.countedIndexes, event.objectIndex])],
      });
    case 'wrongOptionTapped':
      return applyTap(session, {
        wrongOptionIds: [...session.wrongOptionIds, event.optionId],
        isAskingAgain: true,
      });
    case 'correctOptionTapped':
      return applyTap(session, { phase: 'answered', praise: event.praise });
    case 'playbackEnded':
      return session.phase === 'answered'
        ? { ...session, hasPraiseEnded: true }
        : { ...session, phase: 'waiting', isAskingAgain: false };
    case 'advanceDelayElapsed':
      return { ...session, hasAdvanceDelayElapsed: true };
    case 'idleTimeoutElapsed':
      return { ...session, idleRepeat: 'showing' };
  }
}

export function isHintShown(session: CardSession): boolean {
  return session.phase === 'waiting' && session.wrongOptionIds.length >= HINT_WRONG_TAP_COUNT;
}

export function isReadyToAdvance(session: CardSession): boolean {
  return session.hasPraiseEnded && session.hasAdvanceDelayElapsed;
}
