import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { RADIUS, SPACING, useColors } from './theme';
import { SERIF_FONT_FAMILY, TYPOGRAPHY } from './typography';
import { useAnnouncement } from './useAnnouncement';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  label: string;
  /** Replaces `hint`. */
  errorMessage?: string;
  hint?: string;
  isSerif?: boolean;
}

export function TextField({ label, errorMessage, hint, isSerif, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.primary : colors.track;
  const message = errorMessage ?? hint;
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color="textMuted" style={styles.inset}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isSerif && styles.serif,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: errorMessage ? colors.error : focusColor,
          },
        ]}
        {...inputProps}
      />
      {message !== undefined && (
        <Text variant="caption" color={errorMessage ? 'error' : 'textMuted'} style={styles.inset}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: SPACING.xs },
  input: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: 17,
  },
  serif: { fontFamily: SERIF_FONT_FAMILY, fontSize: 20 },
  multiline: { minHeight: 72, maxHeight: 220, textAlignVertical: 'top' },
});
