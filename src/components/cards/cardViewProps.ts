import type { BandTheme } from '../../config/bandThemes';
import type { Card } from '../../content/types';
import type { CardSession } from '../../domain/cardSession';
import type { CardTaps } from '../../hooks/useCardTaps';
import type { Size } from '../common/gridLayout';

export interface CardViewProps<ShownCard extends Card = Card> extends Size {
  card: ShownCard;
  /** The card's options in display order. */
  optionIds: string[];
  theme: BandTheme;
  session: CardSession;
  /** Null on the neighbors of the current card. */
  taps: CardTaps | null;
}
