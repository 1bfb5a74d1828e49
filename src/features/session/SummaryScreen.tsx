import { useRouter } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { PairRow } from '../../components/PairRow';
import { QueryScreen } from '../../components/QueryScreen';
import { useSessionStart } from '../../components/sessionStart/useSessionStart';
import { regradeAttempt } from '../../database/attempts';
import { findSessionSummary, type MissedItem, type SessionSummary } from '../../database/sessionSummary';
import { getOppositeSide } from '../../domain/session/sessionItem';
import { useAction } from '../../queries/useAction';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useSpeech } from '../../queries/useSpeech';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { RowList } from '../../ui/RowList';
import { Screen } from '../../ui/Screen';

import { SummaryHeader } from './SummaryHeader';

export function SummaryScreen({ sessionId }: { sessionId: string }) {
  const query = useDatabaseQuery(['sessionSummary', sessionId], (database, now) =>
    findSessionSummary(database, sessionId, now),
  );
  return <QueryScreen query={query}>{(summary) => <Summary summary={summary} />}</QueryScreen>;
}

function Summary({ summary }: { summary: SessionSummary }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { database } = useServices();
  const { speakPair } = useSpeech();
  const { startSession, isStarting, failureSheet } = useSessionStart('replace');
  const regrade = useAction((attemptId: string) => regradeAttempt(database, attemptId));
  const { session, missedItems } = summary;
  const { listId, mode } = session;
  const hasMissedItems = missedItems.length > 0;

  function describeResponse({ heard }: MissedItem) {
    if (heard === null) return t('session.noAnswer');
    return t(mode === 'TAP' ? 'summary.chose' : 'session.heard', { heard });
  }

  function renderMissedItem(item: MissedItem) {
    const prompt = item[getOppositeSide(item.answerSide)];
    return (
      <PairRow
        title={prompt}
        subtitle={item[item.answerSide]}
        remark={describeResponse(item)}
        onListen={() => speakPair(item, session)}
      >
        <Button
          label={t('session.regrade')}
          accessibilityLabel={t('summary.regradeItem', { prompt })}
          variant="text"
          isCompact
          onPress={() => regrade.run(item.attemptId)}
        />
      </PairRow>
    );
  }

  const footer = (
    <>
      {hasMissedItems && (
        <Button
          label={t('summary.retry')}
          icon={RotateCcw}
          isBusy={isStarting}
          onPress={() =>
            startSession({ listId, mode, selection: { kind: 'retry', missedItems }, allowsMissingVoice: true })
          }
        />
      )}
      <Button
        label={t('common.done')}
        variant={hasMissedItems ? 'text' : 'filled'}
        onPress={() => router.dismissTo(`/lists/${listId}`)}
      />
    </>
  );

  return (
    <Screen isScrollable={!hasMissedItems} footer={footer}>
      {hasMissedItems ? (
        <RowList
          items={missedItems}
          getKey={({ attemptId }) => attemptId}
          renderRow={renderMissedItem}
          header={<SummaryHeader summary={summary} />}
        />
      ) : (
        <SummaryHeader summary={summary} />
      )}
      {failureSheet}
    </Screen>
  );
}
