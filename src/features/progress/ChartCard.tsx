import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function ChartCard({ title, caption, children }: { title: string; caption: string; children: ReactNode }) {
  return (
    <Card>
      <View style={layout.spread}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </View>
      {children}
    </Card>
  );
}
