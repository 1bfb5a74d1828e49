import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../ui/Toast';

/** Reports a failure with a retry. Leaving the screen cancels the retry. */
export function useRetryToast() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const retryRef = useRef<() => void>(null);

  const cancelRetry = useCallback(() => {
    retryRef.current = null;
  }, []);
  useFocusEffect(useCallback(() => cancelRetry, [cancelRetry]));

  function offerRetry(message: string, retry: () => void) {
    retryRef.current = retry;
    showToast({ message, action: { label: t('common.retry'), onPress: () => retryRef.current?.() } });
  }

  return { offerRetry, cancelRetry };
}
