import { range } from 'es-toolkit/math';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { blockColors, type BlockColors } from '../../config/theme';
import { getCubePath } from './cubePath';

/** The distance between rows, in cube heights. */
export const ROW_PITCH = 1.15;

interface QuantityTowerProps {
  value: number;
  /** The cubes on top that this term adds to the previous one. They have their own color. */
  addedCount: number;
  cubesPerRow: number;
  cubeWidth: number;
  cubeHeight: number;
}

function QuantityTowerView({
  value,
  addedCount,
  cubesPerRow,
  cubeWidth,
  cubeHeight,
}: QuantityTowerProps): ReactElement {
  const viewHeight = Math.ceil(value / cubesPerRow) * ROW_PITCH;

  function renderCubes(cubeIndexes: number[], { face, edge }: BlockColors): ReactElement {
    const getPath = (height: number): string =>
      cubeIndexes
        .map(cubeIndex => {
          const y = viewHeight - 1 - Math.floor(cubeIndex / cubesPerRow) * ROW_PITCH;
          return getCubePath((cubeIndex % cubesPerRow) + 0.04, y, 0.92, height);
        })
        .join('');
    return (
      <>
        <Path d={getPath(1)} fill={edge} />
        <Path d={getPath(0.82)} fill={face} />
      </>
    );
  }

  return (
    <Svg
      width={cubesPerRow * cubeWidth}
      height={viewHeight * cubeHeight}
      preserveAspectRatio="none"
      viewBox={`0 0 ${cubesPerRow} ${viewHeight}`}
    >
      {renderCubes(range(value - addedCount), blockColors.tens)}
      {addedCount > 0 && renderCubes(range(value - addedCount, value), blockColors.ones)}
    </Svg>
  );
}

/** A term of a number track as a tower of cubes. */
export const QuantityTower = memo(QuantityTowerView);
