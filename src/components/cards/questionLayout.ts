import { spacing, targetSizes } from '../../config/theme';
import type { Viewport } from '../../hooks/useViewport';
import { divideLength, type GridLayout, type Size } from '../common/gridLayout';

const MAX_OPTION_SIDE = 210;
const MIN_PANEL_HEIGHT = 200;

export interface QuestionLayout {
  panel: Size;
  options: GridLayout;
}

function getOptionsBeside(area: Size, optionCount: number, gap: number): GridLayout {
  const columnCount = divideLength(area.height, optionCount, gap) < targetSizes.child ? 2 : 1;
  const rowCount = Math.ceil(optionCount / columnCount);
  const height = Math.min(MAX_OPTION_SIDE, divideLength(area.height, rowCount, gap));
  return {
    columnCount,
    gap,
    cell: { width: Math.min(height * 1.2, (area.width * 0.3) / columnCount), height },
  };
}

function getOptionsBelow(area: Size, optionCount: number, gap: number): GridLayout {
  const side = Math.min(MAX_OPTION_SIDE, divideLength(area.width, optionCount, gap));
  const canFitTwoRows = area.height - 2 * (targetSizes.numeral + gap) >= MIN_PANEL_HEIGHT;
  if (side < targetSizes.numeral && canFitTwoRows) {
    return {
      columnCount: 2,
      gap,
      cell: { width: divideLength(area.width, 2, gap), height: targetSizes.numeral },
    };
  }
  return {
    columnCount: optionCount,
    gap,
    cell: { width: side, height: Math.max(side, targetSizes.child + gap) },
  };
}

/** Divides `area` between a question panel and its options: below it, or beside it in a wide window. */
export function getQuestionLayout(
  area: Size,
  optionCount: number,
  { isWide, scale }: Viewport,
): QuestionLayout {
  const gap = (optionCount > 3 ? 10 : spacing.medium) * scale;
  if (isWide) {
    const options = getOptionsBeside(area, optionCount, gap);
    const optionsWidth = options.columnCount * (options.cell.width + gap);
    return { options, panel: { width: area.width - optionsWidth, height: area.height } };
  }
  const options = getOptionsBelow(area, optionCount, gap);
  const optionsHeight = Math.ceil(optionCount / options.columnCount) * (options.cell.height + gap);
  return {
    options,
    panel: { width: area.width, height: Math.min(area.width, area.height - optionsHeight) },
  };
}
