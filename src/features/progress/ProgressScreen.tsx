import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';

import { PairRow } from '../../components/PairRow';
import { QueryScreen } from '../../components/QueryScreen';
import { getProgress, type Progress } from '../../database/progress';
import { buildCalendar, calculateStreak } from '../../domain/progress/practiceDays';
import { useFormatters } from '../../i18n/useFormatters';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useSpeech } from '../../queries/useSpeech';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { SectionHeading } from '../../ui/SectionHeading';
import { StatTiles } from '../../ui/StatTiles';

import { ForecastChart } from './ForecastChart';
import { PracticeCalendar } from './PracticeCalendar';

export function ProgressScreen() {
  const { t } = useTranslation();
  const query = useDatabaseQuery(['progress'], async (database, now) => ({
    progress: await getProgress(database, now),
    now,
  }));
  return (
    <QueryScreen query={query}>
      {({ progress, now }) => (
        <Screen header={<Header />}>
          <ScreenTitle title={t('progress.title')} />
          {Object.keys(progress.itemCountByDate).length === 0 ? (
            <EmptyState icon={Flame} title={t('progress.empty.title')} message={t('progress.empty.message')} />
          ) : (
            <ProgressReport progress={progress} now={now} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}

function ProgressReport({ progress, now }: { progress: Progress; now: Date }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { speakPair } = useSpeech();
  const { itemCountByDate, masteredCount, accuracy, forecast, hardestPairs } = progress;
  const streakDayCount = calculateStreak(itemCountByDate, now);

  return (
    <>
      <StatTiles
        stats={[
          { value: formatNumber(streakDayCount), label: t('progress.streak', { count: streakDayCount }) },
          { value: formatNumber(masteredCount), label: t('common.mastered') },
          {
            value: accuracy === null ? '–' : t('common.percent', { percent: Math.round(100 * accuracy) }),
            label: t('progress.accuracy'),
          },
        ]}
      />
      <PracticeCalendar weeks={buildCalendar(itemCountByDate, now)} />
      <ForecastChart forecast={forecast} />
      {hardestPairs.length > 0 && <SectionHeading title={t('progress.hardestPairs')} />}
      <RowGroup>
        {hardestPairs.map((pair) => (
          <PairRow
            key={pair.id}
            title={pair.a}
            subtitle={pair.b}
            remark={t('progress.missed', { count: pair.missCount })}
            onListen={() => speakPair(pair, pair)}
          />
        ))}
      </RowGroup>
    </>
  );
}
