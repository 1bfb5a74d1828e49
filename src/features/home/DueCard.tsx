import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flame from 'lucide-react-native/icons/flame';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDuePairs, findNextDueAt } from '../../domain/lists/listSummary';
import type { SessionRequest } from '../../domain/session/planSession';
import { useFormatters } from '../../i18n/useFormatters';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';
import { Waveform } from '../../ui/Waveform';

import type { HomeData } from './homeData';
import { planQuickStart } from './quickStart';

interface DueCardProps {
  homeData: HomeData;
  isStarting: boolean;
  onStart: (request: SessionRequest) => void;
}

export function DueCard({ homeData, isStarting, onStart }: DueCardProps) {
  const { t } = useTranslation();
  const { formatFutureDay } = useFormatters();
  const colors = useColors();
  const isSmallScreen = useIsSmallScreen();
  const quickStart = planQuickStart(homeData);

  function describeNextStep() {
    if (quickStart) {
      const { list, request, estimatedMinutes } = quickStart;
      return t('home.due.details', {
        list: list.name,
        mode: t(`modes.${request.mode}.name`),
        minutes: estimatedMinutes,
      });
    }
    const nextDueAt = findNextDueAt(homeData.lists);
    return nextDueAt
      ? t('home.due.nextReview', { day: formatFutureDay(nextDueAt, homeData.now) })
      : t('home.due.noPairs');
  }

  return (
    <View style={[styles.card, { backgroundColor: colors.background }]}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <ProgressLink streakDayCount={homeData.streakDayCount} />
          <Text variant="display">
            {quickStart ? t('home.due.title', { count: countDuePairs(quickStart.list) }) : t('home.due.nothing')}
          </Text>
        </View>
        {!isSmallScreen && (
          <View style={styles.waveform}>
            <Waveform variant="short" height={52} barWidth={5} />
          </View>
        )}
      </View>
      <Text variant="caption" color="textMuted" style={quickStart && styles.details}>
        {describeNextStep()}
      </Text>
      {quickStart && (
        <Button
          label={t('home.due.start')}
          icon={Play}
          isIconFilled
          isBusy={isStarting}
          onPress={() => onStart(quickStart.request)}
        />
      )}
    </View>
  );
}

function ProgressLink({ streakDayCount }: { streakDayCount: number }) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasStreak = streakDayCount > 0;
  return (
    <Touchable
      role="link"
      accessibilityHint={t('home.progressHint')}
      onPress={() => router.navigate('/progress')}
      style={[layout.row, styles.link]}
    >
      <Icon source={Flame} color={hasStreak ? 'accent' : 'textMuted'} size={16} />
      <Text variant="label" color="textMuted" style={layout.shrink}>
        {hasStreak ? t('home.streak', { count: streakDayCount }) : t('home.progress')}
      </Text>
      <Icon source={ChevronRight} color="textMuted" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.screen, paddingTop: SPACING.xs, borderRadius: RADIUS.sheet },
  link: { alignSelf: 'flex-start', minHeight: MIN_TOUCH_SIZE, gap: 6, marginBottom: -SPACING.sm },
  waveform: { marginTop: SPACING.screen },
  details: { marginBottom: SPACING.lg },
});
