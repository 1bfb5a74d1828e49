import { useWindowDimensions } from 'react-native';

import { CardText } from '../../components/CardText';
import type { CardSide } from '../../domain/session/sessionItem';
import { SPACING } from '../../ui/theme';

import { fitFontSize } from './fitFontSize';

/** Wider screens get the same font sizes as a phone of this width. */
const MAX_LAYOUT_WIDTH = 390;
const MIN_SCALED_FONT_SIZE = 17;

export function FittedText({ side, scale = 1 }: { side: CardSide; scale?: number }) {
  const textWidth = Math.min(useWindowDimensions().width, MAX_LAYOUT_WIDTH) - 2 * SPACING.screen;
  const fontSize = Math.max(MIN_SCALED_FONT_SIZE, Math.floor(scale * fitFontSize(side.text, textWidth)));
  return (
    <CardText fontSize={fontSize} isCentered accessibilityLanguage={side.language}>
      {side.text}
    </CardText>
  );
}
