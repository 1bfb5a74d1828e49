import { useMutation, useQueryClient } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';

import type { SideCapabilities } from '../../domain/session/speechCapabilities';
import { useFormatters } from '../../i18n/useFormatters';
import { useAllowOnlineRecognition } from '../../queries/useAllowOnlineRecognition';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { SheetMessage } from '../../ui/SheetMessage';

interface RecognitionConsentMessageProps {
  side: SideCapabilities;
  /** Called once recognition can work, through a downloaded model or the user's consent. */
  onAvailable: () => void;
  onClose: () => void;
}

export function RecognitionConsentMessage({ side, onAvailable, onClose }: RecognitionConsentMessageProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useFormatters();
  const { speechRecognizer } = useServices();
  const allowOnlineRecognition = useAllowOnlineRecognition(onAvailable);
  const queryClient = useQueryClient();
  const mutationKey = ['modelDownload', useId()];
  const download = useMutation({ mutationKey, mutationFn: (locale: string) => speechRecognizer.downloadModel(locale) });
  const isDownloadable = side.recognitionSupport === 'downloadable';
  const variant = isDownloadable ? 'download' : 'online';
  const language = formatLanguage(side.language);

  function downloadModel() {
    if (queryClient.isMutating({ mutationKey })) return;
    // A callback passed to `mutate` is dropped on unmount, so a download that outlasts the sheet starts no session.
    download.mutate(side.recognitionLocale, { onSuccess: (result) => result === 'installed' && onAvailable() });
  }

  function handleAllow() {
    onClose();
    allowOnlineRecognition();
  }

  return (
    <SheetMessage
      icon={isDownloadable ? Download : Globe}
      tint="blue"
      title={t(`start.${variant}.title`, { language })}
      message={t(`start.${variant}.message`, { language })}
    >
      {download.data === 'started' && <Notice tint="blue" message={t('start.download.started')} />}
      {download.data === 'failed' && <Notice tint="error" message={t('start.download.failed')} />}
      {isDownloadable && (
        <Button
          label={t('start.download.action')}
          icon={Download}
          isBusy={download.isPending}
          onPress={downloadModel}
        />
      )}
      <Button label={t('start.allowOnline')} variant={isDownloadable ? 'tonal' : 'filled'} onPress={handleAllow} />
      <Button label={t('common.notNow')} variant="text" onPress={onClose} />
    </SheetMessage>
  );
}
