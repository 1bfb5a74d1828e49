import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { RADIUS, SPACING, useColors } from './theme';

const COLORS_BY_VARIANT = {
  primary: { background: 'primaryContainer', foreground: 'primary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  warning: { background: 'warningContainer', foreground: 'warning' },
  neutral: { background: 'track', foreground: 'text' },
} as const;

interface BadgeProps {
  label: string;
  icon?: IconSource;
  variant?: keyof typeof COLORS_BY_VARIANT;
}

export function Badge({ label, icon, variant = 'primary' }: BadgeProps) {
  const colors = useColors();
  const { background, foreground } = COLORS_BY_VARIANT[variant];
  return (
    <View style={[layout.row, styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon source={icon} color={foreground} size={14} />}
      <Text variant="smallLabel" color={foreground} isCentered style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingVertical: 5, borderRadius: RADIUS.tile },
});
