import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { spacing } from '../../config/theme';
import { layoutStyles } from '../common/layoutStyles';
import { AnswerSlot } from './AnswerSlot';
import { BlockCount, BlockSum } from './BlockPictures';
import { CounterCount, CounterSum } from './CounterPictures';
import { Equation } from './Equation';
import type { MathPictureProps } from './mathPictureProps';
import { NumberTrack } from './NumberTrack';
import { ObjectCount, ObjectSum } from './ObjectPictures';

const ANSWER_ROW_HEIGHT_RATIO = 0.23;
const MIN_ANSWER_ROW_HEIGHT = 44;

const SUM_PICTURES = { objects: ObjectSum, counters: CounterSum, blocks: BlockSum };

function MathPictureView(props: MathPictureProps): ReactElement {
  const { card, answer, width, height } = props;
  const { op } = card.mathFacts;
  if (op === 'next') {
    return <NumberTrack {...props} />;
  }
  if (op === 'count' && card.material !== 'objects') {
    return card.material === 'counters' ? <CounterCount {...props} /> : <BlockCount {...props} />;
  }

  const rowHeight = Math.max(
    MIN_ANSWER_ROW_HEIGHT,
    Math.min(height * ANSWER_ROW_HEIGHT_RATIO, width * 0.19),
  );
  const Quantities = op === 'count' ? ObjectCount : SUM_PICTURES[card.material];
  return (
    <View style={[layoutStyles.centered, { gap: spacing.small }]}>
      <Quantities {...props} height={height - rowHeight - spacing.small} />
      {op === 'count' ? (
        <AnswerSlot size={rowHeight} answer={answer} />
      ) : (
        <Equation facts={card.mathFacts} answer={answer} height={rowHeight} />
      )}
    </View>
  );
}

/** Draws a math card's facts so that a child who cannot read can work the answer out. */
export const MathPicture = memo(MathPictureView);
