import { range } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, spacing } from '../../config/theme';
import { Circle } from '../common/Circle';
import { Grid } from '../common/Grid';
import type { Size } from '../common/gridLayout';
import { layoutStyles } from '../common/layoutStyles';
import { OBJECTS_PER_ROW } from './objectLayout';

const GRID_COUNT = 2;
const ROWS_PER_GRID = 2;
const CELLS_PER_GRID = ROWS_PER_GRID * OBJECTS_PER_ROW;
const GRID_PADDING = 5;
const GRID_EDGE_HEIGHT = 3;

interface CounterGridProps extends Size {
  /** Returns the counter in the cell `cellIndex`, from 0 to 19, or null for an empty cell. */
  renderCounter: (cellIndex: number, cellSize: number) => ReactElement | null;
}

function getCellSize({ width, height }: Size, gridsPerRow: number): number {
  const gridWidth = (width + spacing.small) / gridsPerRow - spacing.small;
  const gridHeight = (height + spacing.small) / (GRID_COUNT / gridsPerRow) - spacing.small;
  return Math.floor(
    Math.min(
      (gridWidth - 2 * GRID_PADDING) / OBJECTS_PER_ROW,
      (gridHeight - 2 * GRID_PADDING - GRID_EDGE_HEIGHT) / ROWS_PER_GRID,
    ),
  );
}

/** Two 2×5 grids, stacked or side by side, whichever makes the cells larger. */
export function CounterGrid({ renderCounter, ...area }: CounterGridProps): ReactElement {
  const gridsPerRow = getCellSize(area, GRID_COUNT) > getCellSize(area, 1) ? GRID_COUNT : 1;
  const cellSize = getCellSize(area, gridsPerRow);
  const gridStyle = {
    padding: GRID_PADDING,
    borderRadius: cellSize * 0.4,
    borderBottomWidth: GRID_EDGE_HEIGHT,
    borderColor: colors.counterGridEdge,
    backgroundColor: colors.counterGrid,
  };
  return (
    <Grid columnCount={gridsPerRow} gap={spacing.small}>
      {range(GRID_COUNT).map(gridIndex => (
        <View key={gridIndex} style={gridStyle}>
          <Grid columnCount={OBJECTS_PER_ROW}>
            {range(gridIndex * CELLS_PER_GRID, (gridIndex + 1) * CELLS_PER_GRID).map(cellIndex => (
              <View
                key={cellIndex}
                style={[layoutStyles.centered, { width: cellSize, height: cellSize }]}
              >
                {renderCounter(cellIndex, cellSize) ?? (
                  <Circle size={cellSize * 0.8} color={colors.counterWell} />
                )}
              </View>
            ))}
          </Grid>
        </View>
      ))}
    </Grid>
  );
}
