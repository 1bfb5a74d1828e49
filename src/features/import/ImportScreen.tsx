import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Header } from '../../ui/Header';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenTitle } from '../../ui/ScreenTitle';
import { useColors } from '../../ui/theme';
import { useDiscardGuard } from '../../ui/useDiscardGuard';

import { BackupChooser } from './BackupChooser';
import { BackupPreview } from './BackupPreview';
import { ImportPreviewScreen } from './ImportPreviewScreen';
import { SourceChooser } from './SourceChooser';
import { useImportInput } from './useImportInput';

export function ImportScreen() {
  const { t } = useTranslation();
  const { listId, incomingFileIndex, source } = useLocalSearchParams<{
    listId?: string;
    incomingFileIndex?: string;
    source?: 'backup';
  }>();
  const [pastedText, setPastedText] = useState('');
  const { discardSheet, allowLeaving } = useDiscardGuard(pastedText.trim() !== '');
  const { input, inputKey, isReading, readPickedFile, readText, clearInput } = useImportInput(incomingFileIndex);

  function renderStep() {
    if (isReading) return <ReadingProgress />;
    if (input?.kind === 'backup')
      return <BackupPreview key={inputKey} backup={input.backup} onCancel={clearInput} onRestored={allowLeaving} />;
    if (input?.kind === 'source') {
      return (
        <ImportPreviewScreen
          key={inputKey}
          source={input.source}
          sourceName={input.source.fileName ?? t(incomingFileIndex ? 'import.sharedFile' : 'import.pastedText')}
          initialListId={listId}
          onCancel={clearInput}
          onSaved={allowLeaving}
        />
      );
    }
    if (source === 'backup') return <BackupChooser failure={input} onPickFile={readPickedFile} />;
    return (
      <SourceChooser
        failure={input}
        pastedText={pastedText}
        onChangePastedText={setPastedText}
        onPickFile={readPickedFile}
        onSubmitText={() => readText(pastedText)}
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
