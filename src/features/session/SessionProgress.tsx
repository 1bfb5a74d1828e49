import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APPEARANCE_BY_MODE } from '../../components/modeAppearance';
import type { Mode } from '../../domain/session/session';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

import type { SessionViewProps } from './sessionView';

export function SessionProgressBar({ session, snapshot }: SessionViewProps) {
  const { t } = useTranslation();
  const { mode, items } = session.plan;
  const position = snapshot.itemIndex + 1;
  return (
    <View style={styles.bar}>
      <ProgressBar
        label={t('session.progress', { position, total: items.length })}
        fraction={position / items.length}
        color={mode === 'TAP' ? 'blue' : 'primary'}
      />
    </View>
  );
}

export function ModePill({ mode, label }: { mode: Mode; label: string }) {
  const colors = useColors();
  const color = mode === 'TAP' ? 'blue' : 'text';
  return (
    <View
      style={[layout.row, styles.pill, { backgroundColor: mode === 'TAP' ? colors.blueContainer : colors.surface }]}
    >
      <Icon source={APPEARANCE_BY_MODE[mode].icon} color={color} size={16} />
      <Text variant="label" color={color} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  pill: { flexShrink: 1, gap: 6, paddingHorizontal: 14, paddingVertical: 7, borderRadius: RADIUS.card },
});
