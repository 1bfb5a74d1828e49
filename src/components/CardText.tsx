import { formatAlternatives, splitAtReadings } from '../domain/lists/displayText';
import { Text, type TextProps } from '../ui/Text';
import { getMaxFontScale, SERIF_FONT_FAMILY } from '../ui/typography';

const TALL_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Thai}\p{Script=Devanagari}\p{Script=Malayalam}]/u;
const RIGHT_TO_LEFT_START_PATTERN = /^\P{L}*[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const MIN_READING_FONT_SIZE = 13;

interface CardTextProps extends Omit<TextProps, 'variant'> {
  children: string;
  fontSize?: number;
}

/** A side of a pair, in any script. */
export function CardText({ children, fontSize = 18, style, ...textProps }: CardTextProps) {
  const lineHeight = Math.round(fontSize * (TALL_SCRIPT_PATTERN.test(children) ? 1.65 : 1.3));
  const isRightToLeft = RIGHT_TO_LEFT_START_PATTERN.test(children);
  const maxFontScale = getMaxFontScale(fontSize);
  const readingStyle = { fontSize: Math.max(MIN_READING_FONT_SIZE, fontSize / 2), lineHeight };

  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        { fontFamily: SERIF_FONT_FAMILY, fontSize, lineHeight },
        isRightToLeft && { writingDirection: 'rtl', textAlign: textProps.isCentered ? 'center' : 'right' },
        style,
      ]}
      {...textProps}
    >
      {splitAtReadings(formatAlternatives(children)).map(({ text, isReading }, segmentIndex) =>
        isReading ? (
          <Text key={segmentIndex} color="textMuted" maxFontSizeMultiplier={maxFontScale} style={readingStyle}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
