import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import type { ItemPhase } from '../../domain/session/sessionSnapshot';

export function useGradeHaptics(phase: ItemPhase): void {
  const response = 'response' in phase ? phase.response : null;
  useEffect(() => {
    if (response?.result === 'CORRECT') void notificationAsync(NotificationFeedbackType.Success);
    if (response?.result === 'WRONG') void notificationAsync(NotificationFeedbackType.Error);
  }, [response]);
}
