import Search from 'lucide-react-native/icons/search';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from './Icon';
import { layout } from './layout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';
import { TYPOGRAPHY } from './typography';

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View style={[layout.row, styles.field, { backgroundColor: colors.track }]}>
      <Icon source={Search} color="textMuted" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.pill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
