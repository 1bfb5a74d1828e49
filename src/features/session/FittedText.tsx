import { useWindowDimensions } from 'react-native';

import { CardText } from '../../components/CardText';
import type { CardSide } from '../../domain/session/sessionItem';
import { SPACING } from '../../ui/theme';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';

import { fitFontSize } from './fitFontSize';

/** Wider screens get the same font sizes as a phone of this width. */
const MAX_LAYOUT_WIDTH = 390;
const MIN_SCALED_FONT_SIZE = 16;
const SMALL_SCREEN_SCALE = 0.72;

interface FittedTextProps {
  side: CardSide;
  scale?: number;
  numberOfLines?: number;
}

export function FittedText({ side, scale = 1, numberOfLines }: FittedTextProps) {
  const screenScale = useIsSmallScreen() ? SMALL_SCREEN_SCALE : 1;
  const textWidth = Math.min(useWindowDimensions().width, MAX_LAYOUT_WIDTH) - 2 * SPACING.screen;
  const fontSize = Math.max(MIN_SCALED_FONT_SIZE, Math.floor(scale * screenScale * fitFontSize(side.text, textWidth)));
  return (
    <CardText fontSize={fontSize} isCentered numberOfLines={numberOfLines} accessibilityLanguage={side.language}>
      {side.text}
    </CardText>
  );
}
