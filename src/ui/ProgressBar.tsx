import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, useColors, type ColorRole } from './theme';
import { useAnimatedFraction } from './useAnimatedFraction';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
  color?: ColorRole;
}

export function ProgressBar({ label, fraction, color = 'primary' }: ProgressBarProps) {
  const colors = useColors();
  const animatedFraction = useAnimatedFraction(fraction);
  const fillStyle = useAnimatedStyle(() => ({ width: `${100 * animatedFraction.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
});
