import { useTranslation } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { NewerSchemaError } from '../database/migrations/migrateDatabase';
import { ErrorScreen } from '../ui/ErrorScreen';

export function LaunchErrorScreen({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const errorKind = error instanceof NewerSchemaError ? 'newerDatabase' : 'launch';
  return (
    <SafeAreaProvider>
      <ErrorScreen
        title={t(`errors.${errorKind}.title`)}
        message={t(`errors.${errorKind}.message`)}
        onRetry={onRetry}
      />
    </SafeAreaProvider>
  );
}
