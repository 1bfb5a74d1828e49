import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { SPACING, useColors, type Tint } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tint: Tint;
  icon?: IconSource;
  title?: string;
  message: string;
  /** Compact text buttons. */
  children?: ReactNode;
}

export function Notice({ tint, icon, title, message, children }: NoticeProps) {
  const colors = useColors();
  const defaultIcon = tint === 'error' || tint === 'warning' ? TriangleAlert : Info;
  useAnnouncement(title ?? message);

  return (
    <Card style={[styles.notice, { backgroundColor: colors[`${tint}Container`] }]}>
      <Icon source={icon ?? defaultIcon} color={tint} size={20} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row' },
  texts: { flex: 1, gap: 2 },
  actions: { marginBottom: -SPACING.md },
});
