import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';

import type { CardSide } from '../../domain/session/sessionItem';
import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../../ui/Text';
import { ANIMATION_MS, SPACING } from '../../ui/theme';

import { FittedText } from './FittedText';

interface PromptProps {
  side: CardSide;
  caption?: string | null;
  numberOfLines?: number;
}

/** Give it the item's index as its key, so that each prompt slides in. */
export function Prompt({ side, caption, numberOfLines }: PromptProps) {
  const { formatLanguage } = useFormatters();
  return (
    <Animated.View entering={FadeInRight.duration(ANIMATION_MS)} style={styles.prompt}>
      {side.isTranslation && (
        <Text variant="label" color="textMuted" isCentered>
          {formatLanguage(side.language)}
        </Text>
      )}
      <FittedText side={side} numberOfLines={numberOfLines} />
      {caption ? (
        <Text color="textMuted" isCentered>
          {caption}
        </Text>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm },
});
