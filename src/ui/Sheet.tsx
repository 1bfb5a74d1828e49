import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { ANIMATION_MS, MIN_TOUCH_SIZE, RADIUS, SPACING, useColors } from './theme';

export interface SheetVisibility {
  isVisible: boolean;
  onClose: () => void;
}

interface SheetProps extends SheetVisibility {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Keeps the height constant while a search filters the content. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** iOS cannot present a modal while another closes, so a sheet that leads to a second step swaps its children. */
export function Sheet({ isVisible, onClose, header, isFullHeight, children }: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      visible={isVisible}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.scrim }]}>
        <Pressable
          role="button"
          aria-label={t('common.dismiss')}
          onPress={onClose}
          style={[!isFullHeight && layout.fill, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <Animated.View
          entering={FadeInDown.duration(ANIMATION_MS)}
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && layout.fill,
            { backgroundColor: colors.surface, paddingLeft: insets.left, paddingRight: insets.right },
          ]}
        >
          {header && <View style={styles.header}>{header}</View>}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, paddingTop: 24, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.md },
  content: { paddingHorizontal: SPACING.screen },
});
