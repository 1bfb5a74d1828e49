import { StyleSheet, View } from 'react-native';

import { layout } from '../../ui/layout';
import { useIsShortWindow } from '../../ui/useIsShortWindow';
import { Waveform } from '../../ui/Waveform';

export function UpgradeArtwork() {
  if (useIsShortWindow()) return null;
  return (
    <View style={[layout.centered, styles.artwork]}>
      <Waveform variant="long" height={112} barWidth={9} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1 },
});
