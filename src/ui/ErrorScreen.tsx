import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorScreenProps {
  header?: ReactNode;
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorScreen({ header, title, message, onRetry }: ErrorScreenProps) {
  const { t } = useTranslation();
  return (
    <Screen header={header} footer={<Button label={t('common.retry')} icon={RotateCcw} onPress={onRetry} />}>
      <EmptyState icon={TriangleAlert} title={title} message={message} />
    </Screen>
  );
}
