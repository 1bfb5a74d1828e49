import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSource } from './Icon';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';
import { SPACING, type Tint } from './theme';

interface SheetMessageProps {
  icon: IconSource;
  tint: Tint;
  title: string;
  message: string;
  /** The buttons. */
  children: ReactNode;
}

export function SheetMessage({ icon, tint, title, message, children }: SheetMessageProps) {
  return (
    <View style={styles.content}>
      <IconTile icon={icon} tint={tint} size={56} />
      <View style={layout.stack}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      <View style={layout.stack}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
});
