import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING, useColors } from './theme';

export function useCardStyle() {
  return [styles.card, { backgroundColor: useColors().surface }];
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
