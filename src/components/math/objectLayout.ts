import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import type { Size } from '../common/gridLayout';

export const OBJECTS_PER_ROW = 5;
const MAX_GROUP_ROW_COUNT = 3;

export function getRowsOfFiveCellSize(objectCount: number, area: Size): number {
  const columnCount = Math.min(objectCount, OBJECTS_PER_ROW);
  const rowCount = Math.ceil(objectCount / OBJECTS_PER_ROW);
  return Math.floor(Math.min(area.width / columnCount, area.height / rowCount));
}

export interface GroupPairLayout {
  rowCount: number;
  objectSize: number;
}

/** Returns the row count that makes the objects of two side-by-side groups largest within `area`. */
export function fitGroupPair(firstCount: number, secondCount: number, area: Size): GroupPairLayout {
  function getLayout(rowCount: number): GroupPairLayout {
    const columnCount = Math.ceil(firstCount / rowCount) + Math.ceil(secondCount / rowCount);
    return {
      rowCount,
      objectSize: Math.floor(Math.min(area.width / columnCount, area.height / rowCount)),
    };
  }

  return (
    maxBy(range(1, MAX_GROUP_ROW_COUNT + 1).map(getLayout), layout => layout.objectSize) ??
    getLayout(1)
  );
}
