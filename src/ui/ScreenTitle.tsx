import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme';

const LONG_TITLE_LENGTH = 32;

interface ScreenTitleProps {
  title: string;
  subtitle?: string;
  isCentered?: boolean;
}

export function ScreenTitle({ title, subtitle, isCentered }: ScreenTitleProps) {
  return (
    <View style={[styles.container, !isCentered && styles.startAligned]}>
      <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'title' : 'display'} isCentered={isCentered}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text color="textMuted" isCentered={isCentered}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, marginBottom: SPACING.xs },
  // Keeps a right-to-left title above its subtitle.
  startAligned: { alignItems: 'flex-start' },
});
