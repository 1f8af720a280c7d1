import type { ReactElement } from 'react';
import Svg from 'react-native-svg';
import { blockColors } from '../../config/theme';
import type { MathFacts } from '../../content/types';
import { BlockShapes } from './BlockShapes';
import { getTowerLayout } from './towerLayout';

interface QuantityTowerProps {
  facts: MathFacts;
  term: number;
  /** The blocks beyond this value have their own color. */
  previousTerm: number;
  cubeSize: number;
}

/** A term of a number track as a tower of blocks. */
export function QuantityTower({
  facts,
  term,
  previousTerm,
  cubeSize,
}: QuantityTowerProps): ReactElement {
  const { blocks, width, height } = getTowerLayout(term, facts);
  const previousBlockCount = getTowerLayout(previousTerm, facts).blocks.length;
  return (
    <Svg width={width * cubeSize} height={height * cubeSize} viewBox={`0 0 ${width} ${height}`}>
      <BlockShapes blocks={blocks.slice(0, previousBlockCount)} blockColors={blockColors.tens} />
      <BlockShapes blocks={blocks.slice(previousBlockCount)} blockColors={blockColors.ones} />
    </Svg>
  );
}
