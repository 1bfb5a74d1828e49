import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { getAccess } from '../../database/sessions';
import type { SessionRequest } from '../../domain/session/planSession';
import type { Mode } from '../../domain/session/session';
import type { StartFailure } from '../../domain/session/sessionLauncher';
import { checkTapAvailability } from '../../queries/checkTapAvailability';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { SheetMessage } from '../../ui/SheetMessage';
import { APPEARANCE_BY_MODE } from '../modeAppearance';

import { RecognitionConsentMessage } from './RecognitionConsentMessage';

export type RecoverableFailure = Exclude<StartFailure, { kind: 'upgrade-required' | 'mode-unavailable' }>;

interface StartFailureMessageProps {
  failure: RecoverableFailure;
  request: SessionRequest;
  onStart: (mode: Mode) => void;
  onClose: () => void;
}

export function StartFailureMessage({ failure, request, onStart, onClose }: StartFailureMessageProps) {
  const { t } = useTranslation();
  const { openSystemSettings, deviceLocale } = useServices();
  const { listId, mode } = request;
  const isPro = useDatabaseQuery(['access'], getAccess).data?.isPro;
  const { data: canUseTap = true } = useDatabaseQuery(['tapAvailability', listId], (database) =>
    checkTapAvailability(database, listId, deviceLocale),
  );
  const tapButtonProps = { label: t('start.useTap'), icon: APPEARANCE_BY_MODE.TAP.icon, onPress: () => onStart('TAP') };

  function handleOpenSettings() {
    onClose();
    openSystemSettings();
  }

  switch (failure.kind) {
    case 'consent-required':
      return <RecognitionConsentMessage side={failure.side} onAvailable={() => onStart(mode)} onClose={onClose} />;
    case 'audio-unavailable':
      return (
        <SheetMessage icon={VolumeX} tint="warning" title={t('start.audio.title')} message={t('start.audio.message')}>
          <Button label={t('common.retry')} onPress={() => onStart(mode)} />
          {canUseTap && <Button variant="tonal" {...tapButtonProps} />}
        </SheetMessage>
      );
    case 'microphone-denied':
      return (
        <SheetMessage
          icon={MicOff}
          tint="error"
          title={t('start.microphone.title')}
          message={t('start.microphone.message', { mode: t(`modes.${mode}.name`) })}
        >
          {canUseTap && <Button {...tapButtonProps} />}
          <Button
            label={t(isPro === false ? 'start.useAmbientPro' : 'start.useAmbient')}
            variant="tonal"
            icon={APPEARANCE_BY_MODE.AMBIENT.icon}
            onPress={() => onStart('AMBIENT')}
          />
          <Button label={t('common.openPhoneSettings')} variant="text" onPress={handleOpenSettings} />
        </SheetMessage>
      );
  }
}
