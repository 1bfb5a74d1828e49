import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { CardSide } from '../../domain/session/sessionItem';
import type { ItemResponse } from '../../domain/session/sessionSnapshot';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { ANIMATION_MS, RADIUS, SPACING, useColors } from '../../ui/theme';

import { FittedText } from './FittedText';

const APPEARANCE_BY_RESULT = {
  CORRECT: { icon: CircleCheck, color: 'accent' },
  WRONG: { icon: CircleX, color: 'error' },
  SKIPPED: { icon: SkipForward, color: 'textMuted' },
} as const;

interface AnswerCardProps {
  answer: CardSide;
  note: string | null;
  /** Null in a mode that grades nothing. */
  response: ItemResponse | null;
}

export function AnswerCard({ answer, note, response }: AnswerCardProps) {
  const colors = useColors();
  const borderColor = response?.result === 'CORRECT' ? colors.accent : colors.surface;
  return (
    <Animated.View entering={FadeInDown.duration(ANIMATION_MS)} style={[useCardStyle(), styles.card, { borderColor }]}>
      {response && <GradeLabel {...response} />}
      <FittedText side={answer} scale={0.8} />
      {note !== null && (
        <Text variant="caption" color="textMuted" isCentered>
          {note}
        </Text>
      )}
    </Animated.View>
  );
}

function GradeLabel({ result, heard }: ItemResponse) {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCE_BY_RESULT[result];
  const labelByResult = {
    CORRECT: t('session.correct'),
    WRONG: heard === null ? t('session.noAnswer') : t('session.heard', { heard }),
    SKIPPED: t('session.skipped'),
  };
  return (
    <View style={[layout.row, layout.centered]}>
      <Icon source={icon} color={color} size={18} />
      <Text variant="label" color={color} style={layout.shrink}>
        {labelByResult[result]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.screen, borderWidth: 2, borderRadius: RADIUS.sheet },
});
