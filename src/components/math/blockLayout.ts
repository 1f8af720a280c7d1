import { range } from 'es-toolkit/math';

/* Lengths are in cube sides. */
export const ROD_LENGTH = 10;
const COLUMN_PITCH = 1.55;
const CUBE_PITCH = 1.8;
const RODS_TO_CUBES_GAP = 0.7;
const CUBES_PER_COLUMN = 5;
/** Sets off the rods after the fifth, so that a child sees five and some more. */
const FIVE_RODS_GAP = 0.5;

/** A rod of ten or a unit cube. */
export interface Block {
  x: number;
  y: number;
  cubeCount: number;
  isSubtracted: boolean;
}

export interface BlockLayout {
  blocks: Block[];
  width: number;
}

export function splitTensAndOnes(value: number): { tens: number; ones: number } {
  return { tens: Math.floor(value / 10), ones: value % 10 };
}

function getRodX(rodIndex: number): number {
  return rodIndex * COLUMN_PITCH + (rodIndex >= 5 ? FIVE_RODS_GAP : 0);
}

/** Lays out `value` as upright rods followed by cubes, and marks `subtractedValue` of it. */
export function getBlockLayout(value: number, subtractedValue: number = 0): BlockLayout {
  const { tens, ones } = splitTensAndOnes(value);
  const subtracted = splitTensAndOnes(subtractedValue);
  const rods = range(tens).map(rodIndex => ({
    x: getRodX(rodIndex),
    y: 0,
    cubeCount: ROD_LENGTH,
    isSubtracted: rodIndex >= tens - subtracted.tens,
  }));
  const firstCubeX = tens === 0 ? 0 : getRodX(tens) + RODS_TO_CUBES_GAP;
  const cubes = range(ones).map(cubeIndex => ({
    x: firstCubeX + Math.floor(cubeIndex / CUBES_PER_COLUMN) * CUBE_PITCH,
    y: ROD_LENGTH - 1 - (cubeIndex % CUBES_PER_COLUMN) * CUBE_PITCH,
    cubeCount: 1,
    isSubtracted: cubeIndex >= ones - subtracted.ones,
  }));
  const blocks = [...rods, ...cubes];
  return { blocks, width: Math.max(0, ...blocks.map(block => block.x + 1)) };
}
