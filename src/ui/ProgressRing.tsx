import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type WithTimingConfig } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from './theme';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The largest font scale at which a label still fits inside its ring. */
export const RING_MAX_FONT_SCALE = 1.2;

interface ProgressRingProps {
  /** 0 to 1. */
  fraction: number;
  size: number;
  strokeWidth: number;
  timing?: WithTimingConfig;
  initialFraction?: number;
  children: ReactNode;
}

export function ProgressRing({ fraction, size, strokeWidth, timing, initialFraction, children }: ProgressRingProps) {
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedFraction = useAnimatedFraction(fraction, timing, initialFraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
    // An empty arc would still draw its round cap.
    strokeOpacity: animatedFraction.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arcs: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
