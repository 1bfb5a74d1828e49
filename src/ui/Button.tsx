import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors, type ColorRole } from './theme';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'destructive';

interface ButtonColors {
  background?: ColorRole;
  foreground: ColorRole;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, ButtonColors> = {
  filled: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onPrimary' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers where several buttons share it. */
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconSource;
  isIconFilled?: boolean;
  /** For a text button beside or inside other content. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps) {
  const {
    label,
    onPress,
    accessibilityLabel,
    variant = 'filled',
    icon,
    isIconFilled,
    isCompact,
    isDisabled,
    isBusy,
  } = props;
  const colors = useColors();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  const contentColor = isDisabled ? 'textMuted' : foreground;

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        layout.row,
        isCompact ? styles.compact : styles.regular,
        background && [styles.pill, { backgroundColor: colors[isDisabled ? 'track' : background] }],
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && (
        <Icon source={icon} color={contentColor} size={isCompact ? 18 : 20} isFilled={isIconFilled} />
      )}
      <Text
        variant={isCompact ? 'label' : 'headline'}
        color={contentColor}
        isCentered={!isCompact}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  regular: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, gap: 6 },
  pill: { minHeight: 56, borderRadius: RADIUS.sheet },
});
