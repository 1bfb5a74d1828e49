import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RestoreResult } from '../../domain/purchase/purchaseResults';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { useGoBack } from '../../ui/useGoBack';

import { PurchaseNotice } from './PurchaseNotice';

export function RestorePurchaseScreen() {
  const { t } = useTranslation();
  const { purchaseFlows } = useServices();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const [typedReference, setTypedReference] = useState('');
  const [result, setResult] = useState<RestoreResult | null>(null);
  const isFieldError = result?.kind === 'malformedReference' || result?.kind === 'unknownReference';

  const restoration = useAction(async () => {
    setResult(null);
    const restoreResult = await purchaseFlows.restorePro(typedReference);
    if (restoreResult.kind !== 'purchased') return setResult(restoreResult);
    showToast({ message: t('upgrade.restored') });
    goBack();
  });

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('upgrade.restoreAction')} isBusy={restoration.isPending} onPress={restoration.run} />}
    >
      <ScreenTitle title={t('upgrade.restore')} subtitle={t('upgrade.restoreHint')} />
      <TextField
        label={t('upgrade.reference')}
        placeholder={t('upgrade.referencePlaceholder')}
        value={typedReference}
        onChangeText={setTypedReference}
        errorMessage={isFieldError ? t(`upgrade.results.${result.kind}`) : undefined}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => restoration.run()}
      />
      {result && !isFieldError && <PurchaseNotice result={result} />}
    </Screen>
  );
}
