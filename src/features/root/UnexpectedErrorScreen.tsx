import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from '../../ui/ErrorScreen';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return <ErrorScreen title={t('errors.unexpected.title')} message={t('errors.unexpected.message')} onRetry={retry} />;
}
