import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

export const BRAND_COLORS = { forest: '#082E29', lime: '#C8F169' };

const LIGHT_COLORS = {
  isDark: false,
  background: '#F4F6F2',
  surface: '#FFFFFF',
  track: '#E2E8E3',
  text: '#10211E',
  textMuted: '#526360',
  primary: '#0B6B5C',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF0EA',
  primaryMuted: '#6FC7AE',
  accent: BRAND_COLORS.lime,
  onAccent: BRAND_COLORS.forest,
  error: '#B3352B',
  errorContainer: '#FCE8E4',
  warning: '#935400',
  warningContainer: '#FDEED3',
  violet: '#4B47C4',
  violetContainer: '#E7E6FB',
  blue: '#14609F',
  blueContainer: '#DFEEFB',
  scrim: '#10211E99',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorRole = Exclude<keyof Colors, 'isDark'>;

/** A colour that has a matching container colour. */
export type Tint = 'primary' | 'error' | 'warning' | 'violet' | 'blue';

const DARK_COLORS: Colors = {
  isDark: true,
  background: '#0B1413',
  surface: '#16211F',
  track: '#283634',
  text: '#EDF4F1',
  textMuted: '#9BAFAA',
  primary: '#6FDDBE',
  onPrimary: '#06241F',
  primaryContainer: '#143630',
  primaryMuted: '#2F8573',
  accent: BRAND_COLORS.lime,
  onAccent: BRAND_COLORS.forest,
  error: '#FF9C8F',
  errorContainer: '#3D1D19',
  warning: '#F5C069',
  warningContainer: '#3A2B10',
  violet: '#B4B1FF',
  violetContainer: '#26254D',
  blue: '#8CC6F7',
  blueContainer: '#132D44',
  scrim: '#000000B3',
};

const LIGHT_IMMERSIVE_COLORS: Colors = {
  ...DARK_COLORS,
  background: BRAND_COLORS.forest,
  surface: '#16443D',
  track: '#16443D',
  primaryContainer: '#16443D',
  text: '#F3F8F5',
  textMuted: '#A5C4BC',
  primary: BRAND_COLORS.lime,
  onPrimary: BRAND_COLORS.forest,
  error: '#FFB4A8',
  errorContainer: '#16443D',
};

const DARK_IMMERSIVE_COLORS: Colors = {
  ...LIGHT_IMMERSIVE_COLORS,
  background: '#0E3A34',
  surface: '#1C5048',
  track: '#1C5048',
  primaryContainer: '#1C5048',
  errorContainer: '#1C5048',
};

/** True gives the components below it the deep green palette, in the light and in the dark scheme. */
export const ImmersiveContext = createContext(false);

export function useColors(): Colors {
  const isDarkScheme = useColorScheme() === 'dark';
  if (use(ImmersiveContext)) return isDarkScheme ? DARK_IMMERSIVE_COLORS : LIGHT_IMMERSIVE_COLORS;
  return isDarkScheme ? DARK_COLORS : LIGHT_COLORS;
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 28 };

export const RADIUS = { tile: 14, card: 20, sheet: 28, pill: 999 };

export const MIN_TOUCH_SIZE = 48;

export const ANIMATION_MS = 200;
