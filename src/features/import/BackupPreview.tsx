import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../../components/QueryScreen';
import { restoreBackup } from '../../database/backup';
import { getAllLists } from '../../database/lists';
import { countBackupRows, type Backup } from '../../domain/backup/backupFile';
import { redeemReceipt } from '../../domain/purchase/entitlement';
import { useFormatters } from '../../i18n/useFormatters';
import { useAction } from '../../queries/useAction';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Screen } from '../../ui/Screen';
import { StatTiles } from '../../ui/StatTiles';
import { useShowToast } from '../../ui/Toast';

import { PreviewHeader } from './PreviewHeader';
import { SourceCard } from './SourceCard';

interface BackupPreviewProps {
  backup: Backup;
  onCancel: () => void;
  /** Called before the navigation to Home. */
  onRestored: () => void;
}

export function BackupPreview({ backup, onCancel, onRestored }: BackupPreviewProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const showToast = useShowToast();
  const [progress, setProgress] = useState(0);
  const query = useDatabaseQuery(['lists'], getAllLists);
  const { header } = backup;

  function openHome() {
    onRestored();
    router.dismissTo('/');
  }

  const restoration = useAction(
    async () => {
      await restoreBackup(services.database, backup, setProgress);
      if (header.receipt) await redeemReceipt(services, header.receipt);
      backup.file.release();
      showToast({ message: t('backup.restored') });
    },
    { repeatPolicy: 'ignore-after-success', failureMessage: t('backup.failed'), navigate: openHome },
  );

  const footer = (
    <>
      {restoration.isPending && <ProgressBar label={t('backup.restore')} fraction={progress} />}
      <Button label={t('backup.restore')} isBusy={restoration.isPending} onPress={restoration.run} />
    </>
  );

  return (
    <QueryScreen query={query}>
      {(existingLists) => (
        <Screen header={<PreviewHeader onCancel={onCancel} />} footer={footer}>
          <SourceCard
            title={t('backup.title')}
            subtitle={t('backup.exportedAt', { date: new Date(header.exportedAt) })}
          />
          <BackupContents header={header} existingListIds={existingLists.map(({ id }) => id)} />
        </Screen>
      )}
    </QueryScreen>
  );
}

function BackupContents({ header, existingListIds }: { header: Backup['header']; existingListIds: string[] }) {
  const { t } = useTranslation();
  const { formatLanguagePair, formatNumber } = useFormatters();
  const replacedCount = header.lists.filter(({ id }) => existingListIds.includes(id)).length;
  const counts = [
    { key: 'lists', count: header.lists.length },
    { key: 'pairs', count: countBackupRows(header, 'pair') },
    { key: 'sessions', count: countBackupRows(header, 'session') },
  ] as const;

  return (
    <>
      <StatTiles
        stats={counts.map(({ key, count }) => ({ value: formatNumber(count), label: t(`backup.${key}`, { count }) }))}
      />
      {replacedCount > 0 ? (
        <Notice tint="warning" message={t('backup.replaces', { count: replacedCount })} />
      ) : (
        <Notice tint="primary" message={t('backup.keepsLists')} />
      )}
      <RowGroup>
        {header.lists.map((list) => (
          <Row
            key={list.id}
            title={list.name}
            subtitle={formatLanguagePair(list)}
            trailing={
              existingListIds.includes(list.id) && <Badge label={t('backup.replacesBadge')} variant="warning" />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
