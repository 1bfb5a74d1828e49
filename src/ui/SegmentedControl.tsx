import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import { layout } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

// In the dark scheme `surface` is darker than `track`, so it would look like the unselected part.
const SELECTED_COLORS = {
  light: { background: 'surface', foreground: 'text' },
  dark: { background: 'primary', foreground: 'onPrimary' },
} as const;

interface SegmentedControlProps<Value> {
  label: string;
  segments: { value: Value; label: string; isDisabled?: boolean }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, segments, selectedValue, onSelect }: SegmentedControlProps<Value>) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  const selectedColors = SELECTED_COLORS[colors.isDark ? 'dark' : 'light'];

  function handleSelect(value: Value) {
    void selectionAsync();
    onSelect(value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.track }]}>
      {segments.map((segment) => {
        const isSelected = segment.value === selectedValue;
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            onPress={() => handleSelect(segment.value)}
            style={[
              layout.centered,
              styles.segment,
              hasLargeText ? styles.labelWidth : styles.equalWidth,
              isSelected && { backgroundColor: colors[selectedColors.background] },
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? selectedColors.foreground : 'textMuted'}
              isCentered
              style={segment.isDisabled && styles.disabled}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.tile + 3 },
  segment: { minHeight: MIN_TOUCH_SIZE, padding: SPACING.xs, borderRadius: RADIUS.tile },
  equalWidth: { flex: 1 },
  labelWidth: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TOUCH_SIZE },
  disabled: { opacity: 0.5 },
});
