import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCommandPhrase } from '../../domain/grading/voiceCommands';
import { getAnswer } from '../../domain/session/sessionItem';
import { Icon, type IconSource } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';

import type { SessionViewProps } from './sessionView';

export function SessionControls({ session, snapshot, item }: SessionViewProps) {
  const { t } = useTranslation();
  const { engine, plan } = session;
  const isPaused = snapshot.state === 'PAUSED';
  const hasRoomForHint = !useIsSmallScreen();
  const { language } = getAnswer(plan.deck, item);
  const commandHint = t('session.commandHint', {
    repeat: getCommandPhrase('REPEAT', language),
    skip: getCommandPhrase('SKIP', language),
    pause: getCommandPhrase('PAUSE', language),
  });

  return (
    <>
      {!isPaused && hasRoomForHint && (
        <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.4}>
          {plan.mode === 'AMBIENT' ? t('session.lockHint') : commandHint}
        </Text>
      )}
      <View style={styles.controls}>
        <Control label={t('session.stop')} icon={Square} onPress={engine.stop} />
        {isPaused ? (
          <Control label={t('session.resume')} icon={Play} isPrimary onPress={engine.resume} />
        ) : (
          <Control label={t('session.pause')} icon={Pause} isPrimary onPress={() => engine.pause('user')} />
        )}
        <Control label={t('session.skip')} icon={SkipForward} isDisabled={isPaused} onPress={engine.skipItem} />
      </View>
    </>
  );
}

interface ControlProps {
  label: string;
  icon: IconSource;
  onPress: () => void;
  isPrimary?: boolean;
  isDisabled?: boolean;
}

function Control({ label, icon, onPress, isPrimary, isDisabled }: ControlProps) {
  const colors = useColors();
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.control}>
      <View
        style={[
          layout.centered,
          isPrimary ? styles.primaryCircle : styles.circle,
          { backgroundColor: isPrimary ? colors.text : colors.surface },
          isDisabled && styles.disabled,
        ]}
      >
        <Icon source={icon} color={isPrimary ? 'background' : 'text'} size={isPrimary ? 28 : 20} isFilled />
      </View>
      <Text variant="smallLabel" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', marginTop: SPACING.sm },
  control: { flex: 1, maxWidth: 104, alignItems: 'center', gap: 6 },
  primaryCircle: { width: 80, height: 80, borderRadius: RADIUS.pill },
  circle: { width: 56, height: 56, marginVertical: 12, borderRadius: RADIUS.pill },
  disabled: { opacity: 0.4 },
});
