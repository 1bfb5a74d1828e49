import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';

import { ImportFailureNotice } from './ImportFailureNotice';
import type { ImportFailure } from './readImportInput';

export function BackupChooser({ failure, onPickFile }: { failure: ImportFailure | null; onPickFile: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={<Header isModal />}
      footer={<Button label={t('import.pickFile')} icon={FolderOpen} onPress={onPickFile} />}
    >
      {failure && <ImportFailureNotice failure={failure} />}
      <EmptyState icon={ArchiveRestore} title={t('backup.chooser.title')} message={t('backup.chooser.message')} />
    </Screen>
  );
}
