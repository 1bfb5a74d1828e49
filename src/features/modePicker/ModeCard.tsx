import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { APPEARANCE_BY_MODE } from '../../components/modeAppearance';
import type { Mode } from '../../domain/session/session';
import { Badge } from '../../ui/Badge';
import { useCardStyle } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';

interface ModeCardProps {
  mode: Mode;
  isSelected: boolean;
  isLocked: boolean;
  /** Disables the card and replaces its description. */
  disabledReason: string | null;
  onPress: () => void;
}

export function ModeCard({ mode, isSelected, isLocked, disabledReason, onPress }: ModeCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const { icon, tint } = APPEARANCE_BY_MODE[mode];
  const isDisabled = disabledReason !== null;

  function handlePress() {
    void selectionAsync();
    onPress();
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={[useCardStyle(), styles.card, { borderColor: isSelected ? colors.primary : colors.surface }]}
    >
      {!hasLargeText && <IconTile icon={icon} tint={isDisabled ? null : tint} />}
      <View style={layout.fill}>
        <Text variant="headline" color={isDisabled ? 'textMuted' : 'text'}>
          {t(`modes.${mode}.name`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {disabledReason ?? t(`modes.${mode}.description`)}
        </Text>
      </View>
      {isLocked && !isDisabled && <Badge label={t('common.pro')} icon={Lock} variant="neutral" />}
      {isSelected && (
        <View style={[layout.centered, styles.checkmark, { backgroundColor: colors.primary }]}>
          <Icon source={Check} color="onPrimary" size={17} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md, paddingVertical: 10, borderWidth: 2 },
  checkmark: { width: 26, height: 26, borderRadius: RADIUS.pill },
});
