import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors, type ColorRole } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorRole;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ source: Source, color = 'text', size = 22, isFilled = false }: IconProps) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
