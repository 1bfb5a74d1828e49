import { usePreventRemove } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DestructiveConfirmation } from './DestructiveConfirmation';
import { Sheet } from './Sheet';

/**
 * Asks before Close, the back swipe or Android's back button discards unsaved input.
 * Render `discardSheet`, and call `allowLeaving` before navigating away after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const { t } = useTranslation();
  const [isLeaving, setIsLeaving] = useState(false);
  const [blockedNavigation, setBlockedNavigation] = useState<{ repeat: () => void } | null>(null);
  const hasDiscardedRef = useRef(false);
  const disablePrevention = usePreventRemove(hasUnsavedInput && !isLeaving, (navigation) => {
    Keyboard.dismiss();
    setBlockedNavigation(navigation);
  });

  function allowLeaving() {
    setIsLeaving(true);
    disablePrevention();
  }

  const closeSheet = () => setBlockedNavigation(null);

  function discardInput() {
    // A double tap would repeat the navigation twice.
    if (hasDiscardedRef.current) return;
    hasDiscardedRef.current = true;
    setIsLeaving(true);
    closeSheet();
    blockedNavigation?.repeat();
  }

  const discardSheet = (
    <Sheet isVisible={blockedNavigation !== null} onClose={closeSheet}>
      <DestructiveConfirmation
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={discardInput}
        onCancel={closeSheet}
      />
    </Sheet>
  );
  return { discardSheet, allowLeaving };
}
