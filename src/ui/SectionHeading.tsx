import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';

interface SectionHeadingProps {
  title: string;
  caption?: string;
  /** A control at the end of the line. */
  children?: ReactNode;
}

export function SectionHeading({ title, caption, children }: SectionHeadingProps) {
  return (
    <View style={[layout.spread, !children && styles.spaced]}>
      <Text role="heading" variant="title" style={layout.shrink}>
        {title}
      </Text>
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  spaced: { marginTop: SPACING.md },
});
