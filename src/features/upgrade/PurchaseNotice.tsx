import { useTranslation } from 'react-i18next';

import type { BuyResult, RestoreResult } from '../../domain/purchase/purchaseResults';
import { formatReference } from '../../domain/purchase/reference';
import { Notice } from '../../ui/Notice';

export function PurchaseNotice({ result }: { result: BuyResult | RestoreResult }) {
  const { t } = useTranslation();
  switch (result.kind) {
    case 'purchased':
      return null;
    case 'declined':
    case 'refused':
      return <Notice tint="error" title={t(`upgrade.results.${result.kind}`)} message={result.reason} />;
    case 'invalidReceipt':
      return (
        <Notice
          tint="error"
          message={t('upgrade.results.invalidReceipt', { reference: formatReference(result.reference) })}
        />
      );
    case 'processing':
      return (
        <Notice
          tint="primary"
          message={t('upgrade.results.processing', { reference: formatReference(result.reference) })}
        />
      );
    case 'cancelled':
      return <Notice tint="primary" message={t('upgrade.results.cancelled')} />;
    default:
      return <Notice tint="error" message={t(`upgrade.results.${result.kind}`)} />;
  }
}
