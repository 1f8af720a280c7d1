import type { ReactElement } from 'react';
import { interfaceImages } from '../../content/interfaceImages';
import { CountableObject } from './CountableObject';
import { CounterGrid } from './CounterGrid';
import type { MathPictureProps } from './mathPictureProps';
import { StaticObject } from './StaticObject';

/** A number from 11 to 20 as counters, to count along. */
export function CounterCount({
  card,
  width,
  height,
  countedIndexes,
  onCount,
}: MathPictureProps): ReactElement {
  function renderCounter(cellIndex: number, cellSize: number): ReactElement | null {
    if (cellIndex >= card.mathFacts.a) {
      return null;
    }
    return (
      <CountableObject
        assetId={cellIndex < 10 ? interfaceImages.redCounter : interfaceImages.blueCounter}
        objectIndex={cellIndex}
        size={cellSize}
        countNumber={countedIndexes.indexOf(cellIndex) + 1}
        onCount={onCount}
      />
    );
  }

  return <CounterGrid width={width} height={height} renderCounter={renderCounter} />;
}

/** A sum across ten: the second addend in its own color, or the subtracted counters struck through. */
export function CounterSum({ card, width, height }: MathPictureProps): ReactElement {
  const { a, answer } = card.mathFacts;

  function renderCounter(cellIndex: number, cellSize: number): ReactElement | null {
    if (cellIndex >= Math.max(a, answer)) {
      return null;
    }
    const assetId = cellIndex < a ? interfaceImages.redCounter : interfaceImages.blueCounter;
    return <StaticObject assetId={assetId} size={cellSize} isSubtracted={cellIndex >= answer} />;
  }

  return <CounterGrid width={width} height={height} renderCounter={renderCounter} />;
}
