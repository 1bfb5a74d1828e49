import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue, type WithTimingConfig } from 'react-native-reanimated';

const FILL_TIMING = { duration: 250 };

/** Returns a value that moves from `initialFraction` to each new `fraction`, or jumps to it with reduced motion. */
export function useAnimatedFraction(
  fraction: number,
  timing: WithTimingConfig = FILL_TIMING,
  initialFraction = 0,
): SharedValue<number> {
  const animatedFraction = useSharedValue(initialFraction);
  useEffect(() => animatedFraction.set(withTiming(fraction, timing)), [animatedFraction, fraction, timing]);
  return animatedFraction;
}
