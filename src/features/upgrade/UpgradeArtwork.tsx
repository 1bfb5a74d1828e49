import { StyleSheet, View } from 'react-native';

import { layout } from '../../ui/layout';
import { useIsSmallScreen } from '../../ui/useIsSmallScreen';
import { Waveform } from '../../ui/Waveform';

export function UpgradeArtwork() {
  if (useIsSmallScreen()) return null;
  return (
    <View style={[layout.centered, styles.artwork]}>
      <Waveform variant="long" height={112} barWidth={9} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1 },
});
