import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSettings } from '../../database/settings';
import { MAX_SILENT_ATTEMPT_COUNT } from '../../domain/session/sessionSnapshot';
import { useAllowOnlineRecognition } from '../../queries/useAllowOnlineRecognition';
import { useDatabaseQuery } from '../../queries/useDatabaseQuery';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';

import type { SessionViewProps } from './sessionView';

export function PauseCard({ session, snapshot }: SessionViewProps) {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { engine } = session;
  const { pauseReason, silentAttempts } = snapshot;
  const settings = useDatabaseQuery(['settings'], getSettings).data;
  const allowOnlineRecognition = useAllowOnlineRecognition(engine.resume);
  const offersOnlineRecognition = pauseReason === 'recognition-unavailable' && !settings?.isOnlineRecognitionAllowed;

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title" isCentered>
        {t(`session.pauses.${pauseReason}.title`)}
      </Text>
      <Text color="textMuted" isCentered>
        {offersOnlineRecognition ? t('session.onlineOffer') : t(`session.pauses.${pauseReason}.message`)}
      </Text>
      {offersOnlineRecognition && <Button label={t('start.allowOnline')} onPress={allowOnlineRecognition} />}
      {pauseReason === 'microphone-denied' && (
        <Button label={t('common.openPhoneSettings')} onPress={openSystemSettings} />
      )}
      {silentAttempts.length === MAX_SILENT_ATTEMPT_COUNT && (
        <Button label={t('session.discardSilences')} onPress={() => engine.resume({ shouldDiscardSilences: true })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.screen, borderRadius: RADIUS.sheet },
});
