import { waitForDelay } from '../../time/timer';
import { PauseError } from '../pauseReason';
import type { CardSide } from '../sessionItem';

import type { ModeContext } from './modeHandler';

const BASE_READING_MS = 1000;
const READING_MS_PER_CHARACTER = 50;

/** Speaks `side`. If its language has no voice, which the Mode picker warns about, leaves time to read it instead. */
export async function presentCardSide({ speaker, timer }: ModeContext, side: CardSide, signal: AbortSignal) {
  const result = await speaker.speakCardSide(side, signal);
  if (result === 'failed') throw new PauseError('speech-failed');
  if (result === 'no-voice') {
    await waitForDelay(timer, BASE_READING_MS + READING_MS_PER_CHARACTER * side.text.length, signal);
  }
}
