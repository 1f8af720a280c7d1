import type { ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { MathCard } from '../../content/types';
import { MathPicture } from '../math/MathPicture';
import type { CardViewProps } from './cardViewProps';
import { createGlyphFace } from './optionFaces';
import { QuestionView } from './QuestionView';

/** A math picture with numeral options. */
export function MathCardView(props: CardViewProps<MathCard>): ReactElement {
  const { card, session, taps } = props;
  const countObject = useLatestCallback((objectIndex: number) => taps?.tapObject(objectIndex));
  return (
    <QuestionView
      {...props}
      getFace={(numeral, cell) =>
        createGlyphFace(numeral, cell, card.hasOptionDots ? Number(numeral) : 0)
      }
      renderQuestion={area => (
        <MathPicture
          {...area}
          card={card}
          answer={session.phase === 'answered' ? card.correctOptionId : null}
          countedIndexes={session.countedIndexes}
          onCount={countObject}
        />
      )}
    />
  );
}
