import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { SessionRequest } from '../../domain/session/planSession';
import { useAction } from '../../queries/useAction';
import { Sheet } from '../../ui/Sheet';

import { StartFailureMessage, type RecoverableFailure } from './StartFailureMessage';
import { useCancellableStart } from './useCancellableStart';

/**
 * Starts a session and opens its screen, or leads the user to what prevents it. Render `failureSheet`.
 * `navigationMethod` is 'replace' if the calling screen should not stay below the session.
 */
export function useSessionStart(navigationMethod: 'navigate' | 'replace') {
  const router = useRouter();
  const startSession = useCancellableStart();
  const [failedStart, setFailedStart] = useState<{ request: SessionRequest; failure: RecoverableFailure } | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  const start = useAction(async (request: SessionRequest) => {
    const result = await startSession(request).finally(closeSheet);
    switch (result.kind) {
      case 'cancelled':
        return;
      case 'started':
        return router[navigationMethod](`/sessions/${result.sessionId}`);
      case 'upgrade-required':
        return router.navigate(`/upgrade?reason=${result.reason}`);
      case 'mode-unavailable':
        return router.navigate(`/lists/${request.listId}/practice`);
      default:
        setFailedStart({ request, failure: result });
        setIsSheetVisible(true);
    }
  });

  const failureSheet = (
    <Sheet isVisible={isSheetVisible} onClose={closeSheet}>
      {failedStart && (
        <StartFailureMessage
          failure={failedStart.failure}
          request={failedStart.request}
          onStart={(mode) => start.run({ ...failedStart.request, mode })}
          onClose={closeSheet}
        />
      )}
    </Sheet>
  );
  return { startSession: start.run, isStarting: start.isPending, failureSheet };
}
