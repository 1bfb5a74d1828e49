import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarDay } from '../../domain/progress/practiceDays';
import { SPACING, useColors } from '../../ui/theme';

import { ChartCard } from './ChartCard';

const MIN_INTENSIVE_ITEM_COUNT = 20;

export function PracticeCalendar({ weeks }: { weeks: CalendarDay[][] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const practiceDayCount = weeks.flat().filter(({ itemCount }) => itemCount > 0).length;

  function getDayColor(itemCount: number) {
    if (itemCount === 0) return colors.track;
    return itemCount >= MIN_INTENSIVE_ITEM_COUNT ? colors.primary : colors.primaryMuted;
  }

  return (
    <ChartCard title={t('progress.calendar')} caption={t('progress.calendarRange', { weekCount: weeks.length })}>
      <View
        accessible
        role="img"
        aria-label={t('progress.practiceDays', { count: practiceDayCount })}
        style={styles.weeks}
      >
        {weeks.map((days, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {days.map(({ date, itemCount }) => (
              <View key={date} style={[styles.day, { backgroundColor: getDayColor(itemCount) }]} />
            ))}
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', gap: SPACING.xs },
  week: { flex: 1, gap: SPACING.xs },
  day: { width: '100%', aspectRatio: 1, borderRadius: 5 },
});
