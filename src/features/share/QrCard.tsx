import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { RADIUS } from '../../ui/theme';

/** Gives the four modules that the standard requires: even a one-pair list has more than 40 modules per side. */
const QUIET_ZONE_FRACTION = 0.1;

/** Black on white in both colour schemes, as scanners expect. */
export function QrCard({ payload, label }: { payload: string; label: string }) {
  const [size, setSize] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout.width)}
      style={styles.card}
    >
      {/* Only error correction level L holds a payload of the maximum length. */}
      {size > 0 && <QRCode value={payload} size={size} ecl="L" quietZone={size * QUIET_ZONE_FRACTION} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.sheet, backgroundColor: 'white' },
});
