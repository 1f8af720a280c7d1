import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors, type BlockColors } from '../../config/theme';
import { getBlockLayout, ROD_LENGTH, type Block } from './blockLayout';
import { BlockShapes } from './BlockShapes';
import { SUBTRACTED_OPACITY } from './StaticObject';

/** The margin around the blocks for the ends of the strike lines, in cube sides. */
export const BLOCKS_MARGIN = 0.35;

interface BlocksProps {
  value: number;
  subtractedValue?: number;
  cubeSize: number;
  blockColors: BlockColors;
}

function getStrikePath({ x, y, cubeCount }: Block): string {
  return `M${x - 0.1} ${y + cubeCount + 0.1}L${x + 1.1} ${y - 0.1}`;
}

function BlocksView({ value, subtractedValue, cubeSize, blockColors }: BlocksProps): ReactElement {
  const { blocks, width } = getBlockLayout(value, subtractedValue);
  const subtractedBlocks = blocks.filter(block => block.isSubtracted);
  const viewWidth = width + 2 * BLOCKS_MARGIN;
  const viewHeight = ROD_LENGTH + 2 * BLOCKS_MARGIN;

  return (
    <Svg
      width={viewWidth * cubeSize}
      height={viewHeight * cubeSize}
      viewBox={`${-BLOCKS_MARGIN} ${-BLOCKS_MARGIN} ${viewWidth} ${viewHeight}`}
    >
      <BlockShapes blocks={blocks.filter(block => !block.isSubtracted)} blockColors={blockColors} />
      {subtractedBlocks.length > 0 && (
        <>
          <BlockShapes
            blocks={subtractedBlocks}
            blockColors={blockColors}
            opacity={SUBTRACTED_OPACITY}
          />
          <Path
            d={subtractedBlocks.map(getStrikePath).join('')}
            stroke={colors.secondOperand}
            strokeWidth={0.22}
            strokeLinecap="round"
          />
        </>
      )}
    </Svg>
  );
}

/** A number as rods of ten and unit cubes. */
export const Blocks = memo(BlocksView);
