import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { formatReference } from '../domain/purchase/reference';
import { useAction } from '../queries/useAction';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { useShowToast } from '../ui/Toast';

export function PurchaseReferenceRow({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const formattedReference = formatReference(reference);
  const copying = useAction(
    async () => {
      await setStringAsync(formattedReference);
      showToast({ message: t('upgrade.referenceCopied') });
    },
    { failureMessage: t('errors.unexpected.title') },
  );

  return (
    <Row
      title={formattedReference}
      subtitle={t('upgrade.reference')}
      trailing={
        <IconButton
          label={t('upgrade.copyReference')}
          icon={Copy}
          color="primary"
          background={null}
          onPress={copying.run}
        />
      }
    />
  );
}
