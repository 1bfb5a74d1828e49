import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../ui/Toast';

/** Reports a failure with a retry. Leaving the screen cancels the retry. */
export function useRetryToast() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const abortControllerRef = useRef<AbortController>(null);
  const cancelRetry = useCallback(() => abortControllerRef.current?.abort(), []);
  useFocusEffect(useCallback(() => cancelRetry, [cancelRetry]));

  function offerRetry(message: string, retry: () => void) {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    showToast({ message, action: { label: t('common.retry'), onPress: retry }, signal });
  }

  return { offerRetry, cancelRetry };
}
