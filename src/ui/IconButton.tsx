import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { MIN_TOUCH_SIZE, RADIUS, useColors, type ColorRole } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  icon: IconSource;
  onPress: () => void;
  color?: ColorRole;
  background?: ColorRole | null;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  background = 'surface',
  isFilled,
  isDisabled,
}: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        layout.centered,
        styles.button,
        background && { backgroundColor: colors[isDisabled ? 'background' : background] },
      ]}
    >
      <Icon source={icon} color={isDisabled ? 'textMuted' : color} size={isFilled ? 17 : 22} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: RADIUS.pill },
});
