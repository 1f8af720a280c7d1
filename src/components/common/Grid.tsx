import { chunk } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface GridProps {
  columnCount: number;
  gap?: number;
  /** The alignment of an incomplete last row. */
  rowAlignment?: 'center' | 'flex-start';
  children: ReactElement[];
}

export function Grid({
  columnCount,
  gap = 0,
  rowAlignment = 'center',
  children,
}: GridProps): ReactElement {
  return (
    <View style={{ gap, alignItems: rowAlignment }}>
      {chunk(children, columnCount).map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {cells}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
