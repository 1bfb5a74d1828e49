import { Text, type TextProps } from './Text';
import { getMaxFontScale, SERIF_FONT_FAMILY } from './typography';

const TALL_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Thai}\p{Script=Devanagari}\p{Script=Malayalam}]/u;
const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;

interface SerifTextProps extends Omit<TextProps, 'variant'> {
  children: string;
  fontSize?: number;
}

/** Text that the user wrote, in any script. */
export function SerifText({ children, fontSize = 18, style, ...textProps }: SerifTextProps) {
  const lineHeight = Math.round(fontSize * (TALL_SCRIPT_PATTERN.test(children) ? 1.65 : 1.3));
  const isRightToLeft = RIGHT_TO_LEFT_START_PATTERN.test(children);
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      style={[
        { fontFamily: SERIF_FONT_FAMILY, fontSize, lineHeight },
        isRightToLeft && { writingDirection: 'rtl', textAlign: textProps.isCentered ? 'center' : 'right' },
        style,
      ]}
      {...textProps}
    >
      {children}
    </Text>
  );
}
