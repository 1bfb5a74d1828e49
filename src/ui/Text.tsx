import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors, type ColorRole } from './theme';
import { getMaxFontScale, TYPOGRAPHY, type TextVariant } from './typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered = false, style, ...textProps }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(TYPOGRAPHY[variant].fontSize)}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
