import type { MathCard } from '../../content/types';
import type { Size } from '../common/gridLayout';

export interface MathPictureProps extends Size {
  card: MathCard;
  /** Null until the card is answered. */
  answer: string | null;
  /** The indexes of the counted objects, in counting order. */
  countedIndexes: number[];
  onCount: (objectIndex: number) => void;
}
