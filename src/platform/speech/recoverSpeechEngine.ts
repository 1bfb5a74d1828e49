import type * as Speech from 'expo-speech';

import type { Timer } from '../../domain/time/timer';
import { callWithTimeout } from '../timer/callWithTimeout';

interface RecoveryDependencies {
  speechModule: Pick<typeof Speech, 'getAvailableVoicesAsync'>;
  reloadApp: (reason: string) => Promise<void>;
  timer: Timer;
}

/**
 * expo-speech shuts its Android engine down with the Activity and never rebuilds it, so only a reload restores speech.
 * Call this when the root component mounts again in the same runtime. A reload starts a new runtime, so it cannot loop.
 */
export async function recoverSpeechEngine({ speechModule, reloadApp, timer }: RecoveryDependencies): Promise<void> {
  const voices = await callWithTimeout(timer, () => speechModule.getAvailableVoicesAsync());
  if (voices === 'failed') await reloadApp('The text-to-speech engine was shut down with the Activity');
}
