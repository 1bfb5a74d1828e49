import { useRouter } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportBackup } from '../../database/backup';
import { deleteAllData } from '../../database/deleteAllData';
import { BACKUP_MIME_TYPE, createBackupFileName } from '../../domain/backup/backupFile';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { DestructiveConfirmation } from '../../ui/DestructiveConfirmation';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { SectionHeading } from '../../ui/SectionHeading';
import { Sheet } from '../../ui/Sheet';

export function DataSection() {
  const { t } = useTranslation();
  const router = useRouter();
  const { database, clock, fileService, reminderScheduler } = useServices();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const closeConfirmation = () => setIsConfirmingDeletion(false);

  const backupExport = useAction(
    async () => {
      const now = clock.getCurrentTime();
      const chunks = await exportBackup(database, now);
      await fileService.shareFile({ fileName: createBackupFileName(now), mimeType: BACKUP_MIME_TYPE, chunks });
    },
    { failureMessage: t('errors.share') },
  );

  const deletion = useAction(
    async () => {
      closeConfirmation();
      await deleteAllData(database, clock.getCurrentTime());
      await reminderScheduler.cancelReminder();
      fileService.deleteCachedFiles();
    },
    { navigate: () => router.dismissTo('/') },
  );

  return (
    <>
      <SectionHeading title={t('settings.data.title')} />
      <RowGroup>
        <Row
          title={t('settings.data.export')}
          subtitle={t(backupExport.isPending ? 'settings.data.exporting' : 'settings.data.exportDetail')}
          leading={<IconTile icon={FileUp} size={40} />}
          onPress={backupExport.run}
        />
        <Row
          title={t('settings.data.restore')}
          leading={<IconTile icon={FileDown} size={40} />}
          onPress={() => router.navigate('/import?source=backup')}
        />
        <Row
          title={t('settings.data.delete')}
          titleColor="error"
          leading={<IconTile icon={Trash} tint="error" size={40} />}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </RowGroup>
      <Sheet isVisible={isConfirmingDeletion} onClose={closeConfirmation}>
        <DestructiveConfirmation
          title={t('settings.data.deleteTitle')}
          message={t('settings.data.deleteMessage')}
          confirmLabel={t('settings.data.deleteConfirm')}
          onConfirm={deletion.run}
          onCancel={closeConfirmation}
        />
      </Sheet>
    </>
  );
}
