import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SessionSummary } from '../../database/sessionSummary';
import { isGradedMode, type Session } from '../../domain/session/session';
import { useFormatters } from '../../i18n/useFormatters';
import { useServices } from '../../services';
import { layout } from '../../ui/layout';
import { ProgressRing, RING_MAX_FONT_SCALE } from '../../ui/ProgressRing';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SectionHeading } from '../../ui/SectionHeading';
import { StatTiles } from '../../ui/StatTiles';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';

const MIN_GOOD_ACCURACY = 0.6;

function classifyOutcome({ state, mode, itemCount, correctCount }: Session) {
  // The stored state is still RUNNING or PAUSED if the final write failed.
  if (state !== 'DONE') return 'stopped';
  if (!isGradedMode(mode)) return 'heard';
  if (correctCount === itemCount) return 'perfect';
  return correctCount / itemCount >= MIN_GOOD_ACCURACY ? 'good' : 'poor';
}

function formatDuration({ startedAt, endedAt }: Session): string {
  const seconds = Math.max(0, differenceInSeconds(endedAt ?? startedAt, startedAt));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function SummaryHeader({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation();
  const { formatFutureDay } = useFormatters();
  const { clock } = useServices();
  const isSmallScreen = useIsSmallScreen();
  const { session, missedItems, newlyMasteredCount, nextReview } = summary;
  const { itemCount, correctCount } = session;
  const isGraded = isGradedMode(session.mode);
  const score = isGraded ? correctCount : itemCount;

  const nextReviewText = nextReview
    ? t('summary.nextReview', {
        count: nextReview.pairCount,
        day: formatFutureDay(nextReview.dueAt, clock.getCurrentTime()),
      })
    : undefined;
  const practisedStat = { value: String(itemCount), label: t('summary.practised') };
  const masteredStat = { value: `+${newlyMasteredCount}`, label: t('common.mastered') };
  const durationStat = { value: formatDuration(session), label: t('summary.minutes') };

  return (
    <View style={[styles.header, isSmallScreen && styles.smallScreenHeader]}>
      <View style={layout.centered}>
        <ProgressRing
          fraction={itemCount === 0 ? 0 : score / itemCount}
          size={isSmallScreen ? 132 : 156}
          strokeWidth={isSmallScreen ? 9 : 12}
        >
          <Text variant={isSmallScreen ? 'display' : 'numeral'} maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
            {score}
          </Text>
          <Text variant="label" color="textMuted" maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
            {isGraded ? t('summary.ofCorrect', { total: itemCount }) : t('summary.pairsHeard', { count: itemCount })}
          </Text>
        </ProgressRing>
      </View>
      <ScreenTitle
        title={t(`summary.titles.${classifyOutcome(session)}`)}
        subtitle={isGraded ? nextReviewText : t('summary.ungraded')}
        isCentered
      />
      <StatTiles stats={isGraded ? [practisedStat, masteredStat, durationStat] : [practisedStat, durationStat]} />
      {missedItems.length > 0 && <SectionHeading title={t('summary.missed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, paddingTop: SPACING.lg },
  smallScreenHeader: { gap: SPACING.xs, paddingTop: 0 },
});
