import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from './layout';
import { ScreenStatusBar } from './ScreenStatusBar';
import { SPACING, useColors } from './theme';

/** Room below a focused field for its error message. */
const FIELD_MESSAGE_HEIGHT = 44;

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** False if `children` scroll by themselves. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({ header, footer, isScrollable = true, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, SPACING.lg);
  const safeAreaPadding = {
    paddingTop: Math.max(insets.top, SPACING.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[layout.fill, safeAreaPadding, { backgroundColor: colors.background }]}>
      <ScreenStatusBar />
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, !footer && { paddingBottom: bottomPadding + SPACING.md }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[layout.fill, !footer && { paddingBottom: insets.bottom }]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottomPadding - SPACING.md }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors.background, paddingBottom: bottomPadding }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.md },
});
