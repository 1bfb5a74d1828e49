import { useLocalSearchParams, useRouter } from 'expo-router';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APPEARANCE_BY_MODE } from '../../components/modeAppearance';
import { formatProPrice } from '../../domain/purchase/price';
import type { BuyResult } from '../../domain/purchase/purchaseResults';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

import { PurchaseNotice } from './PurchaseNotice';
import { UpgradeArtwork } from './UpgradeArtwork';

const BENEFITS = [
  { key: 'unlimited', icon: InfinityIcon },
  { key: 'ambient', icon: APPEARANCE_BY_MODE.AMBIENT.icon },
  { key: 'follow', icon: APPEARANCE_BY_MODE.FOLLOW.icon },
] as const;

export function ProOffer() {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { purchaseFlows } = useServices();
  const [result, setResult] = useState<BuyResult | null>(null);
  const purchase = useAction(async () => {
    setResult(null);
    setResult(await purchaseFlows.buyPro());
  });

  const footer = (
    <>
      {result && <PurchaseNotice result={result} />}
      <Button
        label={
          purchase.isPending ? t('upgrade.inProgress') : t('upgrade.buy', { price: formatProPrice(i18n.language) })
        }
        isBusy={purchase.isPending}
        onPress={purchase.run}
      />
      <Button
        label={t('upgrade.restore')}
        variant="text"
        isDisabled={purchase.isPending}
        onPress={() => router.navigate('/restore-purchase')}
      />
    </>
  );

  return (
    <Screen header={<Header isModal />} footer={footer}>
      <UpgradeArtwork />
      <View style={styles.headline}>
        {(reason === 'daily-limit' || reason === 'locked-mode') && (
          <Text variant="label" color="accent">
            {t(`upgrade.reasons.${reason}`)}
          </Text>
        )}
        <Text role="heading" variant="display">
          {t('upgrade.title')}
        </Text>
        <Text color="textMuted">{t('upgrade.subtitle')}</Text>
      </View>
      <View style={styles.benefits}>
        {BENEFITS.map(({ key, icon }) => (
          <Row
            key={key}
            title={t(`upgrade.benefits.${key}.title`)}
            subtitle={t(`upgrade.benefits.${key}.message`)}
            leading={<IconTile icon={icon} />}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 6 },
  benefits: { flexGrow: 0.6, marginHorizontal: -SPACING.lg },
});
