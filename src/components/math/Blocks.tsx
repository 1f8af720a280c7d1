import { range } from 'es-toolkit/math';
import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { colors, type BlockColors } from '../../config/theme';
import { getBlockLayout, ROD_LENGTH, type Block } from './blockLayout';
import { getCubePath } from './cubePath';
import { SUBTRACTED_OPACITY } from './StaticObject';

/** The room around the blocks for the ends of the strike lines, in cube sides. */
export const BLOCKS_MARGIN = 0.35;
const FACE_HEIGHT = 0.8;

interface BlocksProps {
  value: number;
  subtractedValue?: number;
  cubeSize: number;
  blockColors: BlockColors;
}

function getBlocksPath(blocks: Block[], cubeHeight: number): string {
  return blocks
    .flatMap(({ x, y, cubeCount }) =>
      range(cubeCount).map(cubeIndex => getCubePath(x, y + cubeIndex, 1, cubeHeight)),
    )
    .join('');
}

function getStrikePath({ x, y, cubeCount }: Block): string {
  return `M${x - 0.1} ${y + cubeCount + 0.1}L${x + 1.1} ${y - 0.1}`;
}

function BlocksView({ value, subtractedValue, cubeSize, blockColors }: BlocksProps): ReactElement {
  const { blocks, width } = getBlockLayout(value, subtractedValue);
  const subtractedBlocks = blocks.filter(block => block.isSubtracted);
  const viewWidth = width + 2 * BLOCKS_MARGIN;
  const viewHeight = ROD_LENGTH + 2 * BLOCKS_MARGIN;

  function renderBlocks(shownBlocks: Block[], opacity: number): ReactElement {
    return (
      <G opacity={opacity}>
        <Path d={getBlocksPath(shownBlocks, 1)} fill={blockColors.edge} />
        <Path d={getBlocksPath(shownBlocks, FACE_HEIGHT)} fill={blockColors.face} />
      </G>
    );
  }

  return (
    <Svg
      width={viewWidth * cubeSize}
      height={viewHeight * cubeSize}
      viewBox={`${-BLOCKS_MARGIN} ${-BLOCKS_MARGIN} ${viewWidth} ${viewHeight}`}
    >
      {renderBlocks(
        blocks.filter(block => !block.isSubtracted),
        1,
      )}
      {subtractedBlocks.length > 0 && (
        <>
          {renderBlocks(subtractedBlocks, SUBTRACTED_OPACITY)}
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
