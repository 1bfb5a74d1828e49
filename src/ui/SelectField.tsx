import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useCardStyle } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  valueLabel: string;
  onPress: () => void;
}

/** Shows a choice and opens the sheet in which it is made. Fills its share of a row. */
export function SelectField({ label, valueLabel, onPress }: SelectFieldProps) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${valueLabel}`}
      onPress={handlePress}
      style={[useCardStyle(), layout.row, styles.field]}
    >
      <View style={layout.fill}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="headline" numberOfLines={2}>
          {valueLabel}
        </Text>
      </View>
      <Icon source={ChevronDown} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, gap: SPACING.xs, paddingVertical: 10, paddingRight: SPACING.md },
});
