import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Card } from './Card';
import { layout } from './layout';
import { Text } from './Text';
import { ANIMATION_MS, ImmersiveContext, SPACING } from './theme';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 10_000;
/** Keeps the toast above a footer with one button. */
const FOOTER_CLEARANCE = 76;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Hides the toast when it is aborted. */
  signal?: AbortSignal;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, SPACING.lg) + FOOTER_CLEARANCE;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const hideToast = () => setToast((currentToast) => (currentToast === toast ? null : currentToast));
    const timeoutId = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    toast.signal?.addEventListener('abort', hideToast);
    return () => {
      clearTimeout(timeoutId);
      toast.signal?.removeEventListener('abort', hideToast);
    };
  }, [toast]);

  function runAction() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <View style={layout.fill}>
      <ShowToastContext value={setToast}>{children}</ShowToastContext>
      {toast && (
        <KeyboardStickyView style={[styles.position, { bottom, left: insets.left, right: insets.right }]}>
          <Animated.View entering={FadeInDown.duration(ANIMATION_MS)}>
            <ImmersiveContext value>
              <Card style={[layout.row, styles.toast]}>
                <Text variant="caption" style={styles.message}>
                  {toast.message}
                </Text>
                {toast.action && <Button label={toast.action.label} variant="text" isCompact onPress={runAction} />}
              </Card>
            </ImmersiveContext>
          </Animated.View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', marginHorizontal: SPACING.screen },
  toast: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    rowGap: 0,
    paddingVertical: SPACING.xs,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, minWidth: '60%', paddingVertical: SPACING.md },
});
