import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useColors } from './theme';

interface RowCellProps {
  rowIndex: number;
  rowCount: number;
  children: ReactNode;
}

/** One row's slice of a card: the first and last have its corners, and a divider separates the rows. */
export function RowCell({ rowIndex, rowCount, children }: RowCellProps) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.cell,
        { backgroundColor: colors.surface },
        rowIndex === 0 && styles.first,
        rowIndex === rowCount - 1 && styles.last,
      ]}
    >
      {rowIndex > 0 && <View style={[styles.divider, { backgroundColor: colors.track }]} />}
      {children}
    </View>
  );
}

/** A card of a few rows. RowList is for any number of them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, rowIndex) => (
        <RowCell rowIndex={rowIndex} rowCount={rows.length}>
          {row}
        </RowCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { height: 1, marginHorizontal: SPACING.lg },
});
