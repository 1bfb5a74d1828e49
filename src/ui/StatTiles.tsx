import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { layout } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';

export function StatTiles({ stats }: { stats: { value: string; label: string }[] }) {
  return (
    <View style={layout.columns}>
      {stats.map(({ value, label }) => (
        <Card key={label} accessible role="group" aria-label={`${value} ${label}`} style={styles.tile}>
          <Text variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" isCentered numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});
