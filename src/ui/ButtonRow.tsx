import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';

/** Puts buttons side by side, or one above the other if their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={[layout.columns, styles.row]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
