import { StyleSheet } from 'react-native';

import { SPACING } from './theme';

/** The flexbox arrangements that most screens repeat. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** A row whose children have equal height. */
  columns: { flexDirection: 'row', gap: SPACING.sm },
  /** Two children at opposite ends of a line, or on two lines if they do not fit. */
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  stack: { gap: SPACING.sm },
  centered: { alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
});
