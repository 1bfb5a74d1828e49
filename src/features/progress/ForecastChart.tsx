import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ForecastDay } from '../../database/progress';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';
import { useAnimatedFraction } from '../../ui/useAnimatedFraction';

import { ChartCard } from './ChartCard';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 88;

export function ForecastChart({ forecast }: { forecast: ForecastDay[] }) {
  const { t } = useTranslation();
  const maxReviewCount = Math.max(1, ...forecast.map(({ reviewCount }) => reviewCount));
  return (
    <ChartCard title={t('progress.forecast')} caption={t('progress.forecastUnit')}>
      <View style={styles.columns}>
        {forecast.map(({ date, reviewCount }, dayIndex) => (
          <ForecastColumn
            key={dayIndex}
            label={dayIndex === 0 ? t('progress.today') : t('progress.weekday', { date })}
            reviewCount={reviewCount}
            fraction={reviewCount / maxReviewCount}
            isToday={dayIndex === 0}
          />
        ))}
      </View>
    </ChartCard>
  );
}

interface ForecastColumnProps {
  label: string;
  reviewCount: number;
  fraction: number;
  isToday: boolean;
}

function ForecastColumn({ label, reviewCount, fraction, isToday }: ForecastColumnProps) {
  const colors = useColors();
  const barColor = isToday ? colors.primary : colors.primaryMuted;
  const animatedFraction = useAnimatedFraction(fraction);
  const heightStyle = useAnimatedStyle(() => ({
    height: Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT * animatedFraction.get()),
  }));
  return (
    <View accessible role="img" aria-label={`${label}: ${reviewCount}`} style={styles.column}>
      <Text variant="smallLabel" numberOfLines={1} adjustsFontSizeToFit>
        {reviewCount}
      </Text>
      <Animated.View
        style={[styles.bar, { backgroundColor: reviewCount > 0 ? barColor : colors.track }, heightStyle]}
      />
      <Text variant="smallLabel" color="textMuted" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    minHeight: MAX_BAR_HEIGHT + 44,
    marginHorizontal: -SPACING.xs,
  },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: '80%', borderRadius: 8 },
  label: { fontSize: 12 },
});
