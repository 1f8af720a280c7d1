import { maxBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';

export interface Size {
  width: number;
  height: number;
}

export interface GridLayout {
  columnCount: number;
  cell: Size;
  gap: number;
}

interface GridConstraints {
  cellCount: number;
  area: Size;
  gap: number;
  /** The limit for a cell's longer side divided by its shorter side. */
  maxAspectRatio?: number;
  maxCellSide?: number;
}

/** Returns the grid whose cells have the longest short side within `area`. */
export function fitGrid({
  cellCount,
  area,
  gap,
  maxAspectRatio = 1,
  maxCellSide = Infinity,
}: GridConstraints): GridLayout {
  function getLayout(columnCount: number): GridLayout {
    const rowCount = Math.ceil(cellCount / columnCount);
    const freeWidth = Math.min(maxCellSide, divideLength(area.width, columnCount, gap));
    const freeHeight = Math.min(maxCellSide, divideLength(area.height, rowCount, gap));
    const cell = {
      width: Math.min(freeWidth, freeHeight * maxAspectRatio),
      height: Math.min(freeHeight, freeWidth * maxAspectRatio),
    };
    return { columnCount, cell, gap };
  }

  // Descending, so that a tie selects the most columns.
  const layouts = range(cellCount, 0, -1).map(getLayout);
  return maxBy(layouts, ({ cell }) => Math.min(cell.width, cell.height)) ?? getLayout(1);
}

/** Returns the length of each of `partCount` parts of `length`, with `gap` between them. */
export function divideLength(length: number, partCount: number, gap: number): number {
  return Math.max(1, Math.floor((length - gap * (partCount - 1)) / partCount));
}
