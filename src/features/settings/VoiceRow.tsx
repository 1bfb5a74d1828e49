import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { getSampleTexts } from '../../database/pairQueries';
import { updateSettings } from '../../database/settings';
import { filterVoices, findChosenVoice, type VoicePreferences } from '../../domain/speech/selectVoice';
import type { Voice } from '../../domain/speech/speechSynthesizer';
import { useFormatters } from '../../i18n/useFormatters';
import { useAction } from '../../queries/useAction';
import { useSpeech } from '../../queries/useSpeech';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { layout } from '../../ui/layout';
import { OptionSheet } from '../../ui/OptionSheet';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { SheetMessage } from '../../ui/SheetMessage';
import { SPACING } from '../../ui/theme';

/** No voice has this identifier, so the best one is selected. */
const AUTOMATIC_VOICE_IDENTIFIER = '';

/** A synthesizer reads digits in its own language. */
const DEFAULT_SAMPLE_TEXT = '1, 2, 3, 4, 5.';

export function VoiceRow({ language, preferences }: { language: string; preferences: VoicePreferences }) {
  const { t } = useTranslation();
  const { database } = useServices();
  const { speakSides } = useSpeech();
  const [isOpen, setIsOpen] = useState(false);
  const languageName = useFormatters().formatLanguage(language);
  const voices = filterVoices(preferences.voices, language);
  const chosenVoice = findChosenVoice(preferences, language);
  const automaticLabel = t('settings.voices.automatic');

  async function speakSample() {
    const listTexts = await getSampleTexts(database, language);
    const texts = listTexts.length > 0 ? listTexts : [DEFAULT_SAMPLE_TEXT];
    speakSides(texts.map((text) => ({ text, language, isTranslation: false })));
  }

  const voiceTest = useAction(speakSample, { failureMessage: t('errors.speech') });
  const voiceSelection = useAction(async (identifier: string) => {
    await updateSettings(database, { voiceByLang: { ...preferences.voiceByLang, [language]: identifier } });
    await speakSample();
  });

  /** Android names a voice by its identifier, such as "de-de-x-deb-local". */
  function getVoiceLabel(voice: Voice): string {
    return voice.name === voice.identifier
      ? t('settings.voices.numbered', { number: voices.indexOf(voice) + 1 })
      : voice.name;
  }

  if (voices.length === 0) return <MissingVoiceRow languageName={languageName} />;

  return (
    <View style={styles.row}>
      <IconButton
        label={t('settings.voices.test', { language: languageName })}
        icon={Volume2}
        color="primary"
        background="primaryContainer"
        onPress={voiceTest.run}
      />
      <View style={layout.fill}>
        <Row
          title={languageName}
          subtitle={chosenVoice ? getVoiceLabel(chosenVoice) : automaticLabel}
          onPress={() => setIsOpen(true)}
        />
      </View>
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('settings.voices.pickerTitle', { language: languageName })}
        options={[
          { value: AUTOMATIC_VOICE_IDENTIFIER, label: automaticLabel, detail: t('settings.voices.automaticDetail') },
          ...voices.map((voice) => ({ value: voice.identifier, label: getVoiceLabel(voice), detail: voice.locale })),
        ]}
        selectedValue={chosenVoice?.identifier ?? AUTOMATIC_VOICE_IDENTIFIER}
        onSelect={voiceSelection.run}
      >
        <Button label={t('common.done')} variant="text" onPress={() => setIsOpen(false)} />
      </OptionSheet>
    </View>
  );
}

function MissingVoiceRow({ languageName }: { languageName: string }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        title={languageName}
        subtitle={t('settings.voices.missing')}
        leading={<IconTile icon={VolumeX} tint="warning" />}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <SheetMessage
          icon={VolumeX}
          tint="warning"
          title={t('modePicker.noVoice.title', { languages: languageName })}
          message={t(Platform.OS === 'ios' ? 'settings.voices.installIos' : 'settings.voices.installAndroid')}
        >
          <Button label={t('common.done')} variant="tonal" onPress={() => setIsOpen(false)} />
        </SheetMessage>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg - 2 },
});
