import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { layout } from './layout';
import { useColors, type ColorRole } from './theme';
import { useAnimatedFraction } from './useAnimatedFraction';

const BAR_HEIGHT_FRACTIONS = {
  short: [0.25, 0.62, 1, 0.5, 0.78, 0.3],
  long: [0.14, 0.28, 0.46, 0.3, 0.68, 1, 0.76, 0.5, 0.86, 0.56, 0.28, 0.4, 0.15],
};

const LEVEL_TIMING = { duration: 150 };

interface WaveformProps {
  variant: keyof typeof BAR_HEIGHT_FRACTIONS;
  height: number;
  barWidth: number;
  /** Scales the bars, 0 to 1. */
  level?: number;
  color?: ColorRole;
}

export function Waveform({ variant, height, barWidth, level = 1, color = 'accent' }: WaveformProps) {
  const colors = useColors();
  const animatedLevel = useAnimatedFraction(level, LEVEL_TIMING, level);
  return (
    <View aria-hidden style={[layout.row, { height, gap: barWidth }]}>
      {BAR_HEIGHT_FRACTIONS[variant].map((fraction, barIndex) => (
        <Bar
          key={barIndex}
          width={barWidth}
          maxHeight={height * fraction}
          level={animatedLevel}
          color={colors[color]}
        />
      ))}
    </View>
  );
}

interface BarProps {
  width: number;
  maxHeight: number;
  level: SharedValue<number>;
  color: string;
}

function Bar({ width, maxHeight, level, color }: BarProps) {
  const heightStyle = useAnimatedStyle(() => ({ height: Math.max(width, maxHeight * level.get()) }));
  return <Animated.View style={[{ width, borderRadius: width / 2, backgroundColor: color }, heightStyle]} />;
}
