import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDuePairs, type ListSummary } from '../../domain/lists/listSummary';
import { calculateMasteryPercent } from '../../domain/scheduling/leitner';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

export function MasteryCard({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const colors = useColors();
  const dueCount = countDuePairs(list);
  const segments = [
    { key: 'mastered', count: list.masteredCount, backgroundColor: colors.primary },
    {
      key: 'learning',
      count: list.pairCount - list.masteredCount - list.newCount,
      backgroundColor: colors.primaryMuted,
    },
    { key: 'new', count: list.newCount, backgroundColor: colors.track },
  ] as const;

  return (
    <Card>
      <View style={layout.row}>
        <Text variant="title" style={layout.fill}>
          {t('list.mastered', { percent: calculateMasteryPercent(list) })}
        </Text>
        {dueCount > 0 && <Badge label={t('common.due', { count: dueCount })} />}
      </View>
      <View style={styles.bar}>
        {segments.map(
          ({ key, count, backgroundColor }) =>
            count > 0 && <View key={key} style={[styles.segment, { flex: count, backgroundColor }]} />,
        )}
      </View>
      <View style={styles.legend}>
        {segments.map(({ key, count, backgroundColor }) => (
          <View key={key} style={[layout.row, styles.legendItem]}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Text variant="caption" color="textMuted">
              {t(`list.legend.${key}`, { count })}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 10, height: 10, borderRadius: RADIUS.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
});
