import { useQueryClient } from '@tanstack/react-query';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused, useLocalSearchParams, usePreventRemove } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import type { LiveSession } from '../../domain/session/liveSession';
import { hasEnded } from '../../domain/session/session';
import { reloadQueries } from '../../queries/queryClient';
import { DATABASE_QUERY_KEY } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { ImmersiveContext } from '../../ui/theme';

import type { SessionViewProps } from './sessionView';
import { SpokenSession } from './SpokenSession';
import { SummaryScreen } from './SummaryScreen';
import { TapSession } from './TapSession';
import { useGradeHaptics } from './useGradeHaptics';

/** Shows a session while it runs and its summary afterwards, so its end needs no navigation on a locked phone. */
export function SessionScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useServices().sessionLauncher.findLiveSession(sessionId);
  return session ? <LiveSessionScreen key={sessionId} session={session} /> : <SummaryScreen sessionId={sessionId} />;
}

function LiveSessionScreen({ session }: { session: LiveSession }) {
  const queryClient = useQueryClient();
  const snapshot = useSyncExternalStore(session.snapshots.subscribe, session.snapshots.getSnapshot);
  const item = session.plan.items[snapshot.itemIndex];
  const isRunning = snapshot.state === 'RUNNING';

  useEffect(() => () => void session.engine.dispose(), [session]);

  useEffect(() => {
    if (!isRunning) void reloadQueries(queryClient, [DATABASE_QUERY_KEY]);
  }, [isRunning, snapshot.state, queryClient]);

  if (hasEnded(snapshot.state) || !item) return <SummaryScreen sessionId={session.id} />;
  return <UnfinishedSession session={session} snapshot={snapshot} item={item} />;
}

function UnfinishedSession(props: SessionViewProps) {
  const { session, snapshot } = props;
  const isFocused = useIsFocused();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useGradeHaptics(snapshot.phase);

  // Android's back button pauses a running session and stops a paused one.
  usePreventRemove(isFocused, () =>
    snapshot.state === 'RUNNING' ? session.engine.pause('user') : session.engine.stop(),
  );

  // A file opened from another app covers this screen with Import.
  useEffect(() => {
    if (!isFocused) session.engine.pause('interruption');
  }, [isFocused, snapshot.state, session]);

  if (session.plan.mode === 'TAP') return <TapSession {...props} />;
  return (
    <ImmersiveContext value>
      <SpokenSession {...props} />
    </ImmersiveContext>
  );
}
