import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { BlockColors } from '../../config/theme';
import type { Block } from './blockLayout';

/* Lengths are in cube sides. */
const RADIUS = 0.2;
const FACE_HEIGHT = 0.8;

interface BlockShapesProps {
  blocks: Block[];
  blockColors: BlockColors;
  opacity?: number;
}

/** Returns the path data of a rounded rectangle that is one cube wide. */
function getCubePath(x: number, y: number, height: number): string {
  const corner = `a${RADIUS} ${RADIUS} 0 0 1`;
  return [
    `M${x + RADIUS} ${y}`,
    `H${x + 1 - RADIUS}${corner} ${RADIUS} ${RADIUS}`,
    `V${y + height - RADIUS}${corner} ${-RADIUS} ${RADIUS}`,
    `H${x + RADIUS}${corner} ${-RADIUS} ${-RADIUS}`,
    `V${y + RADIUS}${corner} ${RADIUS} ${-RADIUS}Z`,
  ].join('');
}

function getBlocksPath(blocks: Block[], cubeHeight: number): string {
  return blocks
    .flatMap(({ x, y, cubeCount }) =>
      range(cubeCount).map(cubeIndex => getCubePath(x, y + cubeIndex, cubeHeight)),
    )
    .join('');
}

/** Draws `blocks` inside an SVG as two paths, whatever their number. */
export function BlockShapes({
  blocks,
  blockColors,
  opacity = 1,
}: BlockShapesProps): ReactElement | null {
  if (blocks.length === 0) {
    return null;
  }
  return (
    <G opacity={opacity}>
      <Path d={getBlocksPath(blocks, 1)} fill={blockColors.edge} />
      <Path d={getBlocksPath(blocks, FACE_HEIGHT)} fill={blockColors.face} />
    </G>
  );
}
