import type { ReactElement } from 'react';
import type { QuestionCard } from '../../content/types';
import { isHintShown, type CardSession } from '../../domain/cardSession';
import { Grid } from '../common/Grid';
import type { GridLayout } from '../common/gridLayout';
import type { CardViewProps } from './cardViewProps';
import { OptionTile, type OptionState } from './OptionTile';

export interface OptionFace {
  label: string;
  content: ReactElement;
  /** Whether the tile takes the band's colors, as numerals and letters do. */
  isColored: boolean;
}

interface OptionGridProps extends CardViewProps<QuestionCard> {
  layout: GridLayout;
  getFace: (optionId: string) => OptionFace;
}

function getOptionState(session: CardSession, isCorrect: boolean): OptionState {
  if (session.phase === 'answered') {
    return isCorrect ? 'correct' : 'dimmed';
  }
  return isCorrect && isHintShown(session) ? 'hinted' : 'neutral';
}

export function OptionGrid({
  card,
  optionIds,
  theme,
  session,
  taps,
  layout,
  getFace,
}: OptionGridProps): ReactElement {
  return (
    <Grid columnCount={layout.columnCount} gap={layout.gap}>
      {optionIds.map((optionId, optionIndex) => {
        const { label, content, isColored } = getFace(optionId);
        return (
          <OptionTile
            key={optionId}
            {...layout.cell}
            optionId={optionId}
            optionIndex={optionIndex}
            label={label}
            state={getOptionState(session, optionId === card.correctOptionId)}
            wrongTapCount={session.wrongOptionIds.filter(wrongId => wrongId === optionId).length}
            isCardCurrent={taps !== null}
            theme={isColored ? theme : undefined}
            onPressIn={() => taps?.beginOptionTouch(optionId)}
            onPress={() => taps?.tapOption(optionId)}
          >
            {content}
          </OptionTile>
        );
      })}
    </Grid>
  );
}
