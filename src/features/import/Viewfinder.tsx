import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { readShareFileSource, type ImportSource } from '../../domain/import/importSource';
import { decodeQrPayload } from '../../domain/share/qrPayload';
import { useServices } from '../../services';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useColors } from '../../ui/theme';

const CORNER_MARKS_PATH =
  'M8 22v-8a6 6 0 0 1 6-6h8M78 8h8a6 6 0 0 1 6 6v8M92 78v8a6 6 0 0 1-6 6h-8M22 92h-8a6 6 0 0 1-6-6v-8';

export function Viewfinder({ onSource }: { onSource: (source: ImportSource) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { QrScanner } = useServices();
  const [isZoomed, setIsZoomed] = useState(false);
  const [rejection, setRejection] = useState<'invalid' | 'newerVersion' | null>(null);
  const lastPayloadRef = useRef<string>(null);

  function handleScan(payload: string) {
    if (payload === lastPayloadRef.current) return;
    lastPayloadRef.current = payload;
    const decoded = decodeQrPayload(payload);
    const result = decoded.kind === 'share-file' ? readShareFileSource(decoded.shareFile) : decoded;
    if (result.kind !== 'source') return setRejection(result.kind === 'newer-version' ? 'newerVersion' : 'invalid');
    void notificationAsync(NotificationFeedbackType.Success);
    onSource(result.source);
  }

  return (
    <Screen
      header={
        <Header title={t('home.scan')} isModal>
          <IconButton
            label={t(isZoomed ? 'scan.zoomOut' : 'scan.zoomIn')}
            icon={isZoomed ? ZoomOut : ZoomIn}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </Header>
      }
    >
      <View style={styles.content}>
        <View style={styles.camera}>
          <QrScanner isZoomed={isZoomed} onScan={handleScan} />
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <Svg viewBox="0 0 100 100">
              <Path d={CORNER_MARKS_PATH} stroke={colors.accent} strokeWidth={1.4} strokeLinecap="round" fill="none" />
            </Svg>
          </View>
        </View>
        <View style={styles.status}>
          {rejection ? (
            <Notice tint="error" title={t(`scan.${rejection}.title`)} message={t(`scan.${rejection}.message`)} />
          ) : (
            <Text color="textMuted" isCentered>
              {t('scan.hint')}
            </Text>
          )}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xl },
  camera: { width: '100%', aspectRatio: 1, overflow: 'hidden', borderRadius: RADIUS.sheet, backgroundColor: 'black' },
  status: { minHeight: 120 },
});
