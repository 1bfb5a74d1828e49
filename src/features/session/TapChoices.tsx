import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '../../components/CardText';
import type { CardSide } from '../../domain/session/sessionItem';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';

const LONG_CHOICE_LENGTH = 50;

interface TapChoicesProps {
  choices: string[];
  answer: CardSide;
  /** Null until the user has answered. */
  selectedChoice: string | null;
  onSelect: (choice: string) => void;
}

export function TapChoices({ choices, answer, selectedChoice, onSelect }: TapChoicesProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const isSmallScreen = useIsSmallScreen();
  const minHeight = isSmallScreen ? 50 : 64;
  const isAnswered = selectedChoice !== null;
  const fontSize = isSmallScreen || choices.some((choice) => choice.length > LONG_CHOICE_LENGTH) ? 16 : 20;
  const feedback =
    selectedChoice === answer.text ? t('session.correct') : t('session.wrongChoice', { answer: answer.text });
  useAnnouncement(isAnswered ? feedback : undefined);

  function getTint(choice: string) {
    if (isAnswered && choice === answer.text) return 'primary';
    return choice === selectedChoice ? 'error' : null;
  }

  return (
    <View style={layout.stack}>
      {choices.map((choice) => {
        const tint = getTint(choice);
        const backgroundColor = tint ? colors[`${tint}Container`] : colors.surface;
        return (
          <Touchable
            key={choice}
            accessibilityLanguage={answer.language}
            disabled={isAnswered}
            onPress={() => onSelect(choice)}
            style={[layout.row, styles.choice, { minHeight, backgroundColor, borderColor: colors[tint ?? 'surface'] }]}
          >
            <CardText fontSize={fontSize} color={tint ?? (isAnswered ? 'textMuted' : 'text')} style={layout.fill}>
              {choice}
            </CardText>
            {tint && <Icon source={tint === 'primary' ? CircleCheck : CircleX} color={tint} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: 18, paddingVertical: SPACING.sm, borderWidth: 2, borderRadius: RADIUS.card },
});
