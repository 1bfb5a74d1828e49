import { useRouter } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countDuePairs, type ListSummary } from '../../domain/lists/listSummary';
import { calculateMasteryPercent } from '../../domain/scheduling/leitner';
import { useFormatters } from '../../i18n/useFormatters';
import { Badge } from '../../ui/Badge';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ProgressRing, RING_MAX_FONT_SCALE } from '../../ui/ProgressRing';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';

export function ListCard({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const { formatLanguagePair } = useFormatters();
  const router = useRouter();
  const isSmallScreen = useIsSmallScreen();
  const hasLargeText = useHasLargeText();
  const percent = calculateMasteryPercent(list);
  const dueCount = countDuePairs(list);
  const dueLabel = t('common.due', { count: dueCount });
  const dueBadge = dueCount > 0 && <Badge label={dueLabel} />;
  const isBadgeBesideName = isSmallScreen || hasLargeText;
  const description = `${formatLanguagePair(list)} · ${t('common.pairs', { count: list.pairCount })}`;

  return (
    <Touchable
      aria-label={[list.name, description, t('list.mastered', { percent }), dueLabel].join(', ')}
      onPress={() => router.navigate(`/lists/${list.id}`)}
      style={[useCardStyle(), styles.card]}
    >
      <ProgressRing fraction={percent / 100} size={52} strokeWidth={5}>
        {percent === 100 ? (
          <Icon source={Check} color="primary" />
        ) : (
          <Text variant="smallLabel" maxFontSizeMultiplier={RING_MAX_FONT_SCALE}>
            {t('common.percent', { percent })}
          </Text>
        )}
      </ProgressRing>
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text variant="headline" numberOfLines={2} style={layout.shrink}>
            {list.name}
          </Text>
          {isBadgeBesideName && dueBadge}
        </View>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      {!isBadgeBesideName && dueBadge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', marginBottom: SPACING.sm, padding: 14 },
});
