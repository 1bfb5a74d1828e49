import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { TextField } from '../../ui/TextField';

import { ExportHelp } from './ExportHelp';
import { ImportFailureNotice } from './ImportFailureNotice';
import type { ImportFailure } from './readImportInput';

interface SourceChooserProps {
  /** Why the previous input could not be read. */
  failure: ImportFailure | null;
  pastedText: string;
  onChangePastedText: (text: string) => void;
  onPickFile: () => void;
  onSubmitText: () => void;
}

export function SourceChooser({
  failure,
  pastedText,
  onChangePastedText,
  onPickFile,
  onSubmitText,
}: SourceChooserProps) {
  const { t } = useTranslation();
  const hasText = pastedText.trim() !== '';
  return (
    <Screen
      header={<Header title={t('import.title')} isModal />}
      footer={
        <ButtonRow>
          <Button
            label={t('import.pickFile')}
            icon={FolderOpen}
            variant={hasText ? 'tonal' : 'filled'}
            onPress={onPickFile}
          />
          {hasText && <Button label={t('import.previewText')} onPress={onSubmitText} />}
        </ButtonRow>
      }
    >
      {failure ? (
        <ImportFailureNotice failure={failure} />
      ) : (
        <ScreenTitle title={t('import.heading')} subtitle={t('import.formats')} />
      )}
      <TextField
        label={t('import.pasteLabel')}
        placeholder={t('import.pastePlaceholder')}
        value={pastedText}
        onChangeText={onChangePastedText}
        multiline
        numberOfLines={4}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ExportHelp />
    </Screen>
  );
}
