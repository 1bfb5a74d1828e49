import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useCardStyle } from './Card';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';
import { useIsSmallScreen } from './useIsSmallScreen';

/** A longer value is truncated. React Native ignores `minimumFontScale` and would shrink it to 4 points. */
const MAX_SHRINKABLE_VALUE_LENGTH = 16;

interface SelectFieldProps {
  label: string;
  valueLabel: string;
  onPress: () => void;
}

/** Shows a choice and opens the sheet in which it is made. Fills its share of a row. */
export function SelectField({ label, valueLabel, onPress }: SelectFieldProps) {
  // On a small screen the chevron moves up beside the label, which leaves the whole width to the value.
  const isSmallScreen = useIsSmallScreen();
  const chevron = <Icon source={ChevronDown} size={18} />;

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
        <View style={styles.labelLine}>
          <Text variant="caption" color="textMuted" style={layout.fill}>
            {label}
          </Text>
          {isSmallScreen && chevron}
        </View>
        <Text
          variant="headline"
          numberOfLines={1}
          adjustsFontSizeToFit={valueLabel.length <= MAX_SHRINKABLE_VALUE_LENGTH}
        >
          {valueLabel}
        </Text>
      </View>
      {!isSmallScreen && chevron}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labelLine: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1, gap: SPACING.xs, paddingVertical: 10, paddingRight: SPACING.md },
});
