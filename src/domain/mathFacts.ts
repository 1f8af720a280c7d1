import type { MathFacts } from '../content/types';

/** Returns the three terms that a `next` card shows. */
export function getShownTerms({ a: lastTerm, b: step }: MathFacts): number[] {
  return [lastTerm - 2 * step, lastTerm - step, lastTerm];
}
