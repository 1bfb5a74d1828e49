import { useRouter } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen footer={<Button label={t('errors.notFound.action')} onPress={() => router.dismissTo('/')} />}>
      <EmptyState icon={Signpost} title={t('errors.notFound.title')} message={t('errors.notFound.message')} />
    </Screen>
  );
}
