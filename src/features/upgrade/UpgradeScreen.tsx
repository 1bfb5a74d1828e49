import { useTranslation } from 'react-i18next';

import { PurchaseReferenceRow } from '../../components/PurchaseReferenceRow';
import { QueryScreen } from '../../components/QueryScreen';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { layout } from '../../ui/layout';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { Text } from '../../ui/Text';
import { ImmersiveContext } from '../../ui/theme';
import { useGoBack } from '../../ui/useGoBack';

import { ProOffer } from './ProOffer';
import { UpgradeArtwork } from './UpgradeArtwork';

export function UpgradeScreen() {
  const { purchaseStore } = useServices();
  const query = useDatabaseQuery(['entitlement'], () => purchaseStore.getEntitlement());
  return (
    <ImmersiveContext value>
      <QueryScreen query={query}>
        {({ pro, receiptId }) => (pro && receiptId ? <ProConfirmation reference={receiptId} /> : <ProOffer />)}
      </QueryScreen>
    </ImmersiveContext>
  );
}

function ProConfirmation({ reference }: { reference: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Screen header={<Header isModal />} footer={<Button label={t('common.continue')} onPress={goBack} />}>
      <UpgradeArtwork />
      <ScreenTitle title={t('upgrade.success.title')} subtitle={t('upgrade.success.message')} />
      <RowGroup>
        <PurchaseReferenceRow reference={reference} />
      </RowGroup>
      <Text variant="caption" color="textMuted" style={layout.grow}>
        {t('upgrade.success.referenceHint')}
      </Text>
    </Screen>
  );
}
