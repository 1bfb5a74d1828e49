import { Literata_500Medium } from '@expo-google-fonts/literata/500Medium';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

export const FONT_SOURCES = { Literata_500Medium, Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold };

export const SERIF_FONT_FAMILY = 'Literata_500Medium';

export const TYPOGRAPHY = {
  numeral: { fontFamily: 'Manrope_800ExtraBold', fontSize: 46, lineHeight: 54 },
  display: { fontFamily: 'Manrope_800ExtraBold', fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  subdisplay: { fontFamily: 'Manrope_800ExtraBold', fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  title: { fontFamily: 'Manrope_800ExtraBold', fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  headline: { fontFamily: 'Manrope_700Bold', fontSize: 17, lineHeight: 22 },
  body: { fontFamily: 'Manrope_500Medium', fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: 'Manrope_500Medium', fontSize: 14, lineHeight: 20 },
  label: { fontFamily: 'Manrope_700Bold', fontSize: 14, lineHeight: 20 },
  smallLabel: { fontFamily: 'Manrope_700Bold', fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

const LARGE_FONT_SIZE = 30;

/** Text scales to 200%. Text that is already large scales less, as it does in both systems' own type scales. */
export function getMaxFontScale(fontSize: number): number {
  return fontSize >= LARGE_FONT_SIZE ? 1.4 : 2;
}
