import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatAlternatives } from '../domain/lists/displayText';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { SPACING, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { useHasLargeText } from '../ui/useHasLargeText';
import { useIsSmallScreen } from '../ui/useIsSmallScreen';

import { CardText } from './CardText';

const MAX_PRESSABLE_LINE_COUNT = 3;

interface PairRowProps {
  title: string;
  subtitle: string;
  /** A third line, in the interface language. */
  remark?: string;
  onListen: () => void;
  onPress?: () => void;
  /** Shown before the Listen button. */
  children?: ReactNode;
}

export function PairRow({ title, subtitle, remark, onListen, onPress, children }: PairRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const isSmallScreen = useIsSmallScreen();
  const areControlsBelowText = hasLargeText || (isSmallScreen && children !== undefined);
  // A pressable row opens the whole text, so it can be shortened.
  const maxLineCount = onPress && MAX_PRESSABLE_LINE_COUNT;
  const texts = (
    <>
      <CardText numberOfLines={maxLineCount} style={styles.text}>
        {title}
      </CardText>
      <Text variant="caption" color="textMuted" numberOfLines={maxLineCount} style={[styles.text, styles.subtitle]}>
        {formatAlternatives(subtitle)}
      </Text>
      {remark !== undefined && (
        <Text variant="caption" color="error" style={styles.text}>
          {remark}
        </Text>
      )}
    </>
  );

  return (
    <View style={[layout.row, styles.row, { backgroundColor: colors.surface }]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.texts}>
          {texts}
        </Touchable>
      ) : (
        <View style={[styles.texts, areControlsBelowText && styles.fullWidth]}>{texts}</View>
      )}
      {children}
      <IconButton
        label={t('common.listenTo', { text: title })}
        icon={Volume2}
        color="textMuted"
        background={null}
        onPress={onListen}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.xs, paddingRight: SPACING.xs },
  texts: {
    flex: 1,
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  fullWidth: { minWidth: '100%' },
  text: { maxWidth: '100%' },
  // Tall enough for the marks of Arabic, Thai and the Indic scripts.
  subtitle: { lineHeight: 22 },
});
