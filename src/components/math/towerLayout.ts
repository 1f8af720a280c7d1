import { range } from 'es-toolkit/math';
import type { MathFacts } from '../../content/types';
import type { Size } from '../common/gridLayout';
import { ROD_LENGTH, type Block } from './blockLayout';

/* Lengths are in cube sides. */
const CUBE_GAP = 0.12;
const ROD_GAP = 0.45;
const RODS_PER_ROW = 5;

export interface TowerLayout extends Size {
  /** From the bottom left, row by row. */
  blocks: Block[];
}

/** Stacks `value` in rows: as rods when `step` is 10, otherwise as one or two columns of cubes. */
export function getTowerLayout(value: number, { b: step, answer }: MathFacts): TowerLayout {
  const hasRods = step === ROD_LENGTH;
  const cubeCount = hasRods ? ROD_LENGTH : 1;
  const gap = hasRods ? ROD_GAP : CUBE_GAP;
  const cubesPerRow = step === 1 && answer <= ROD_LENGTH ? 1 : 2;
  const blocksPerRow = hasRods ? RODS_PER_ROW : cubesPerRow;
  const blockCount = value / cubeCount;
  const rowCount = Math.ceil(blockCount / blocksPerRow);
  return {
    width: Math.min(blockCount, blocksPerRow) * (1 + gap) - gap,
    height: rowCount * (cubeCount + gap) - gap,
    blocks: range(blockCount).map(blockIndex => ({
      x: (blockIndex % blocksPerRow) * (1 + gap),
      y: (rowCount - 1 - Math.floor(blockIndex / blocksPerRow)) * (cubeCount + gap),
      cubeCount,
      isSubtracted: false,
    })),
  };
}
