import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';

import { APPEARANCE_BY_MODE } from '../../components/modeAppearance';
import { updateList } from '../../database/lists';
import type { Direction, List } from '../../domain/lists/list';
import type { Mode } from '../../domain/session/session';
import {
  findRecognizedDirection,
  findUnrecognizedSide,
  listVoicelessLanguages,
  type SpeechCapabilities,
} from '../../domain/session/speechCapabilities';
import { useFormatters } from '../../i18n/useFormatters';
import { useAction } from '../../queries/useAction';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

interface SpeechNoticesProps {
  list: List;
  capabilities: SpeechCapabilities;
  mode: Mode | undefined;
  /** Undefined if Tap is unavailable. */
  onUseTap: (() => void) | undefined;
}

/** Says what this phone cannot speak or recognize of `list`, and offers what would work. */
export function SpeechNotices({ list, capabilities, mode, onUseTap }: SpeechNoticesProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { database, clock, deviceLocale } = useServices();
  const directionChange = useAction((direction: Direction) =>
    updateList(database, list.id, { direction }, clock.getCurrentTime()),
  );

  const voicelessLanguages = mode ? listVoicelessLanguages(capabilities, mode, list.direction) : [];
  const recognizedDirection =
    findUnrecognizedSide(capabilities, list.direction) && findRecognizedDirection(capabilities);
  const recognizedSide = recognizedDirection === 'AB' ? capabilities.sides.b : capabilities.sides.a;
  const usesDeviceLanguage = mode !== 'TAP' && (list.langA === null || list.langB === null);

  return (
    <>
      {voicelessLanguages.length > 0 && (
        <Notice
          tint="warning"
          title={t('modePicker.noVoice.title', { languages: voicelessLanguages.map(formatLanguage).join(', ') })}
          message={t('modePicker.noVoice.message')}
        >
          {onUseTap && (
            <Button
              label={t('start.useTap')}
              icon={APPEARANCE_BY_MODE.TAP.icon}
              variant="text"
              isCompact
              onPress={onUseTap}
            />
          )}
        </Notice>
      )}
      {recognizedDirection && (
        <Notice
          tint="blue"
          message={t('modePicker.otherDirection.message', { language: formatLanguage(recognizedSide.language) })}
        >
          <Button
            label={t('modePicker.otherDirection.action', { language: formatLanguage(recognizedSide.language) })}
            icon={ArrowLeftRight}
            variant="text"
            isCompact
            onPress={() => directionChange.run(recognizedDirection)}
          />
        </Notice>
      )}
      {usesDeviceLanguage && (
        <Notice tint="blue" message={t('modePicker.deviceLanguage', { language: formatLanguage(deviceLocale) })} />
      )}
    </>
  );
}
