import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';

import { CardText } from '../../components/CardText';
import { getAnswer } from '../../domain/session/sessionItem';
import { layout } from '../../ui/layout';
import { ProgressRing } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { Waveform } from '../../ui/Waveform';

import { AnswerCard } from './AnswerCard';
import type { SessionViewProps } from './sessionView';

const COUNTDOWN_TIMING = { duration: 1000, easing: Easing.linear };
const SILENT_WAVEFORM_LEVEL = 0.35;

/** Shows what a spoken session is doing with the current item. */
export function PhaseView({ session, snapshot, item }: SessionViewProps) {
  const { t } = useTranslation();
  const { mode, deck } = session.plan;
  const { phase } = snapshot;

  if (phase.kind === 'feedback') {
    return (
      <AnswerCard
        answer={getAnswer(deck, item)}
        note={item.pair.note}
        response={mode === 'ACTIVE' ? phase.response : null}
      />
    );
  }

  if (phase.kind === 'recalling') {
    const fraction = (phase.remainingSeconds - 1) / phase.totalSeconds;
    return (
      <View style={layout.centered}>
        <ProgressRing fraction={fraction} initialFraction={1} timing={COUNTDOWN_TIMING} size={132} strokeWidth={8}>
          <Text variant="numeral">{phase.remainingSeconds}</Text>
        </ProgressRing>
        <Text variant="label" color="textMuted">
          {t('session.recalling')}
        </Text>
      </View>
    );
  }

  const isListening = phase.kind === 'listening';
  const inputLevel = isListening ? phase.inputLevel : 0;
  const listeningLabel = t(mode === 'FOLLOW' ? 'session.repeating' : 'session.listening');
  return (
    <View style={layout.centered}>
      <Waveform
        variant="long"
        height={88}
        barWidth={7}
        level={SILENT_WAVEFORM_LEVEL + (1 - SILENT_WAVEFORM_LEVEL) * inputLevel}
        color={isListening ? 'accent' : 'textMuted'}
      />
      <CardText fontSize={24} color="accent" isCentered numberOfLines={3}>
        {(isListening && phase.transcript) || '\u00A0'}
      </CardText>
      <Text variant="label" color="textMuted">
        {isListening ? listeningLabel : t('session.speaking')}
      </Text>
    </View>
  );
}
