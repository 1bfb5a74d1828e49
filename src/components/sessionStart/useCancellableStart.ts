import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { SessionRequest } from '../../domain/session/planSession';
import { useServices } from '../../services';

const CANCELLED_START = { kind: 'cancelled' } as const;

/** Returns a `startSession` that leaving the screen cancels, so that no session runs without its own screen. */
export function useCancellableStart() {
  const navigation = useNavigation();
  const { sessionLauncher } = useServices();
  const cancelStartRef = useRef<() => void>(null);
  useFocusEffect(useCallback(() => () => cancelStartRef.current?.(), []));

  return async (request: SessionRequest) => {
    if (!navigation.isFocused()) return CANCELLED_START;
    let isCancelled = false;
    cancelStartRef.current = () => {
      isCancelled = true;
      void sessionLauncher.dispose();
    };
    try {
      const result = await sessionLauncher.startSession(request);
      return isCancelled ? CANCELLED_START : result;
    } finally {
      cancelStartRef.current = null;
    }
  };
}
