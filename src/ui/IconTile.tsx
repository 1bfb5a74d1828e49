import { View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { layout } from './layout';
import { RADIUS, useColors, type Tint } from './theme';

interface IconTileProps {
  icon: IconSource;
  /** Null is grey, for a disabled control. */
  tint?: Tint | null;
  size?: number;
}

export function IconTile({ icon, tint = 'primary', size = 48 }: IconTileProps) {
  const colors = useColors();
  const backgroundColor = tint ? colors[`${tint}Container`] : colors.track;
  return (
    <View style={[layout.centered, { width: size, height: size, borderRadius: RADIUS.tile, backgroundColor }]}>
      <Icon source={icon} color={tint ?? 'textMuted'} size={size / 2} />
    </View>
  );
}
