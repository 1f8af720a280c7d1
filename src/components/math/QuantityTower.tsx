import { range } from 'es-toolkit/math';
import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { blockColors, type BlockColors } from '../../config/theme';
import { getCubePath } from './cubePath';

interface QuantityTowerProps {
  value: number;
  /** The cubes on top that this term adds to the previous one. They have their own color. */
  addedCount: number;
  cubesPerRow: number;
  /** The distance between rows, in cube sides. */
  rowPitch: number;
  cubeSize: number;
}

function QuantityTowerView({
  value,
  addedCount,
  cubesPerRow,
  rowPitch,
  cubeSize,
}: QuantityTowerProps): ReactElement {
  const viewHeight = Math.ceil(value / cubesPerRow) * rowPitch;

  function renderCubes(cubeIndexes: number[], { face, edge }: BlockColors): ReactElement {
    const getPath = (cubeHeight: number): string =>
      cubeIndexes
        .map(cubeIndex => {
          const y = viewHeight - 1 - Math.floor(cubeIndex / cubesPerRow) * rowPitch;
          return getCubePath((cubeIndex % cubesPerRow) + 0.04, y, 0.92, cubeHeight);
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
      width={cubesPerRow * cubeSize}
      height={viewHeight * cubeSize}
      viewBox={`0 0 ${cubesPerRow} ${viewHeight}`}
    >
      {renderCubes(range(value - addedCount), blockColors.tens)}
      {addedCount > 0 && renderCubes(range(value - addedCount, value), blockColors.ones)}
    </Svg>
  );
}

/** A term of a number track as a tower of cubes. */
export const QuantityTower = memo(QuantityTowerView);
