import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardsIllustration } from './CardsIllustration';
import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';
import { Waveform } from './Waveform';

interface EmptyStateProps {
  /** The subject of the standard illustration. */
  icon?: IconSource;
  illustration?: ReactNode;
  title: string;
  message: string;
}

export function EmptyState({ icon, illustration, title, message }: EmptyStateProps) {
  return (
    <View style={[layout.centered, styles.container]}>
      {illustration}
      {icon && (
        <CardsIllustration
          scale={0.8}
          front={<Icon source={icon} color="accent" size={54} />}
          back={<Waveform variant="short" height={38} barWidth={6} color="onAccent" />}
        />
      )}
      <Text role="heading" variant="subdisplay" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" isCentered style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.md },
  title: { marginTop: SPACING.md },
  message: { width: '100%', maxWidth: 310 },
});
