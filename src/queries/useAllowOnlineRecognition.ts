import { useTranslation } from 'react-i18next';

import { updateSettings } from '../database/settings';
import { useServices } from '../services';
import { useShowToast } from '../ui/Toast';

import { useAction } from './useAction';

/** Returns a function that stores the user's consent, provided that the system's permission is granted too. */
export function useAllowOnlineRecognition(onAllowed?: () => void): () => void {
  const { t } = useTranslation();
  const { database, speechRecognizer, openSystemSettings } = useServices();
  const showToast = useShowToast();

  return useAction(async () => {
    if (!(await speechRecognizer.requestPermission({ isOnline: true }))) {
      showToast({
        message: t('start.onlineDenied'),
        action: { label: t('common.settings'), onPress: openSystemSettings },
      });
      return;
    }
    await updateSettings(database, { isOnlineRecognitionAllowed: true });
    onAllowed?.();
  }).run;
}
