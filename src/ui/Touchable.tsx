import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESS_TIMING = { duration: 150 };
const PRESSED_SCALE_DELTA = 0.03;
const PRESSED_OPACITY_DELTA = 0.2;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: it scales and dims while pressed. */
export function Touchable({ style, onPress, role = 'button', ...pressableProps }: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - PRESSED_OPACITY_DELTA * pressProgress.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_DELTA * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
