import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EDGE_HEIGHT, spacing } from '../../config/theme';
import type { MathCard } from '../../content/types';
import { useViewport } from '../../hooks/useViewport';
import { Circle } from '../common/Circle';
import { Grid } from '../common/Grid';
import { divideLength } from '../common/gridLayout';
import { layoutStyles } from '../common/layoutStyles';
import { Picture } from '../common/Picture';
import { GlyphText } from '../common/ThemedText';
import { getRowsOfFiveCellSize, OBJECTS_PER_ROW } from '../math/objectLayout';
import type { CardViewProps } from './cardViewProps';
import { OptionGrid, type OptionFace } from './OptionGrid';

/** "Which has more?": the options are two groups of equally large objects. */
export function CompareCardView(props: CardViewProps<MathCard>): ReactElement {
  const { card, theme, width } = props;
  const { isWide, scale } = useViewport();
  const gap = spacing.screen * scale;
  const height = props.height - spacing.small;
  const cell = isWide
    ? { width: divideLength(width, 2, gap), height: Math.min(height, width * 0.42) }
    : { width: width - spacing.small, height: divideLength(height, 2, gap) };
  const numeralSize = cell.height * 0.24;
  const objectArea = {
    width: cell.width - 1.5 * gap,
    height: cell.height - EDGE_HEIGHT - numeralSize - 2 * gap,
  };
  const objectSize = getRowsOfFiveCellSize(card.mathFacts.answer, objectArea);

  function getFace(numeral: string): OptionFace {
    const content = (
      <>
        <View style={[layoutStyles.centered, objectArea]}>
          <Grid columnCount={OBJECTS_PER_ROW} rowAlignment="flex-start">
            {range(Number(numeral)).map(objectIndex => (
              <Picture key={objectIndex} assetId={card.imageAsset} size={objectSize} />
            ))}
          </Grid>
        </View>
        <Circle size={numeralSize} color={theme.tintColor}>
          <GlyphText size={numeralSize * 0.64}>{numeral}</GlyphText>
        </Circle>
      </>
    );
    return { label: numeral, isColored: false, content };
  }

  return (
    <OptionGrid {...props} layout={{ columnCount: isWide ? 2 : 1, cell, gap }} getFace={getFace} />
  );
}
