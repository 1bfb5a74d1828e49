import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { readPastedSource } from '../../domain/import/importSource';
import { useServices } from '../../services';
import { Header } from '../../ui/Header';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { useColors } from '../../ui/theme';
import { useDiscardGuard } from '../../ui/useDiscardGuard';

import { BackupChooser } from './BackupChooser';
import { BackupPreview } from './BackupPreview';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { findIncomingFileUrl } from './incomingFiles';
import { readImportInput, type ImportInput } from './readImportInput';
import { SourceChooser } from './SourceChooser';

export function ImportScreen() {
  const { t } = useTranslation();
  const { listId, incomingFileIndex, source } = useLocalSearchParams<{
    listId?: string;
    incomingFileIndex?: string;
    source?: 'backup';
  }>();
  const { fileService, deserializeDatabase } = useServices();
  const [pastedText, setPastedText] = useState('');
  const { discardSheet, allowLeaving } = useDiscardGuard(pastedText.trim() !== '');
  const reading = useMutation({ mutationFn: (readInput: () => Promise<ImportInput | null>) => readInput() });
  const { mutate: startReading, reset: clearInput } = reading;
  const input: ImportInput | null = reading.isError ? { kind: 'unreadable' } : (reading.data ?? null);

  useEffect(() => {
    const url = findIncomingFileUrl(incomingFileIndex);
    if (url) startReading(async () => readImportInput(await fileService.openIncomingUrl(url), deserializeDatabase));
  }, [incomingFileIndex, startReading, fileService, deserializeDatabase]);

  async function readPickedFile() {
    const openResult = await fileService.pickFile();
    return openResult.kind === 'cancelled' ? null : readImportInput(openResult, deserializeDatabase);
  }

  function renderStep() {
    if (reading.isPending) return <ReadingProgress />;
    if (input?.kind === 'backup')
      return <BackupPreview backup={input.backup} onCancel={clearInput} onRestored={allowLeaving} />;
    if (input?.kind === 'source') {
      return (
        <ImportPreviewScreen
          source={input.source}
          sourceName={input.source.fileName ?? t(incomingFileIndex ? 'import.sharedFile' : 'import.pastedText')}
          initialListId={listId}
          onCancel={clearInput}
          onSaved={allowLeaving}
        />
      );
    }
    if (source === 'backup') return <BackupChooser failure={input} onPickFile={() => startReading(readPickedFile)} />;
    return (
      <SourceChooser
        failure={input}
        pastedText={pastedText}
        onChangePastedText={setPastedText}
        onPickFile={() => startReading(readPickedFile)}
        onSubmitText={() => startReading(async () => readPastedSource(pastedText))}
      />
    );
  }

  return (
    <>
      {renderStep()}
      {discardSheet}
    </>
  );
}

function ReadingProgress() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Screen header={<Header title={t('import.title')} isModal />}>
      <View style={[layout.fill, layout.centered]}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <ScreenTitle title={t('import.reading.title')} subtitle={t('import.reading.message')} isCentered />
      </View>
    </Screen>
  );
}
