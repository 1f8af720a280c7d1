import type { ReactElement } from 'react';
import { spacing } from '../../config/theme';
import { getWord } from '../../content/lookup';
import type { QuestionCard } from '../../content/types';
import { useContentText } from '../../hooks/useContentText';
import { useViewport } from '../../hooks/useViewport';
import { fitGrid } from '../common/gridLayout';
import type { CardViewProps } from './cardViewProps';
import { createPictureFace } from './optionFaces';
import { OptionGrid } from './OptionGrid';

/** A card that shows only its picture options. */
export function PictureChoiceView(props: CardViewProps<QuestionCard>): ReactElement {
  const getText = useContentText();
  const gap = spacing.screen * useViewport().scale;
  const cellCount = props.optionIds.length;
  const area = { width: props.width, height: props.height - spacing.small };
  const layout = fitGrid({ cellCount, area, gap, maxAspectRatio: cellCount === 2 ? 1.3 : 1.12 });
  return (
    <OptionGrid
      {...props}
      layout={layout}
      getFace={wordId => createPictureFace(wordId, getText(getWord(wordId).name), layout.cell)}
    />
  );
}
