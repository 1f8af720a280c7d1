import { range } from 'es-toolkit/math';

/** A grid with more columns is preferred while its cells reach this fraction of the largest size. */
const SIZE_TOLERANCE = 0.9;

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

function getShortSide({ cell }: GridLayout): number {
  return Math.min(cell.width, cell.height);
}

/** Returns the grid with about the largest cells that fit `area`. */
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

  const layouts = range(cellCount, 0, -1)
    // At most one empty cell in the last row.
    .filter(columnCount => Math.ceil(cellCount / columnCount) * columnCount - cellCount <= 1)
    .map(getLayout);
  const minShortSide = Math.max(...layouts.map(getShortSide)) * SIZE_TOLERANCE;
  return layouts.find(layout => getShortSide(layout) >= minShortSide) ?? getLayout(1);
}

/** Returns the length of each of `partCount` parts of `length`, with `gap` between them. */
export function divideLength(length: number, partCount: number, gap: number): number {
  return Math.max(1, Math.floor((length - gap * (partCount - 1)) / partCount));
}
