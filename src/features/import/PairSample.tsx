import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardText } from '../../components/CardText';
import type { PairDraft } from '../../domain/lists/pair';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { RowGroup } from '../../ui/RowGroup';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const INITIAL_PAIR_COUNT = 5;
const PAIR_COUNT_STEP = 50;

export function PairSample({ pairs }: { pairs: PairDraft[] }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_PAIR_COUNT);
  if (pairs.length === 0) return null;

  return (
    <RowGroup>
      {pairs.slice(0, visibleCount).map(({ a, b, note }, pairIndex) => (
        <View key={pairIndex} style={styles.row}>
          <View style={layout.columns}>
            <CardText fontSize={17} numberOfLines={3} style={layout.fill}>
              {a}
            </CardText>
            <CardText fontSize={17} numberOfLines={3} color="textMuted" style={layout.fill}>
              {b}
            </CardText>
          </View>
          {note !== null && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {note}
            </Text>
          )}
        </View>
      ))}
      {pairs.length > visibleCount && (
        <View style={layout.centered}>
          <Button
            label={t('import.showMorePairs')}
            variant="text"
            isCompact
            onPress={() => setVisibleCount(visibleCount + PAIR_COUNT_STEP)}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 13 },
});
