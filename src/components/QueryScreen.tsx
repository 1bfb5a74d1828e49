import type { UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '../ui/ErrorScreen';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { useShowToast } from '../ui/Toast';

import { NotFoundScreen } from './NotFoundScreen';

interface QueryScreenProps<Data> {
  query: UseQueryResult<Data | null>;
  /** False on the first screen, which has nothing to go back to. */
  canGoBack?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, failed and not-found states of a screen's query. Loading is blank: it lasts a few frames. */
export function QueryScreen<Data>({ query, canGoBack = true, children }: QueryScreenProps<Data>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const { data, isError, isRefetchError, errorUpdatedAt, refetch } = query;

  // A failed reload keeps the screen, which may hold unsaved input.
  useEffect(() => {
    if (isRefetchError && isFocused)
      showToast({ message: t('errors.reload'), action: { label: t('common.retry'), onPress: refetch } });
  }, [isRefetchError, isFocused, errorUpdatedAt, refetch, showToast, t]);

  if (data === null) return <NotFoundScreen />;
  if (data !== undefined) return children(data);
  if (!isError) return <Screen />;
  return (
    <ErrorScreen
      header={canGoBack && <Header />}
      title={t('errors.read.title')}
      message={t('errors.read.message')}
      onRetry={refetch}
    />
  );
}
