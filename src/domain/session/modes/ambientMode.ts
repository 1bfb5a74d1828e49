import { waitForDelay } from '../../time/timer';
import { getAnswer, getPrompt } from '../sessionItem';

import type { ModeContext, ModeHandler } from './modeHandler';
import { presentCardSide } from './presentCardSide';

const SECOND_MS = 1000;
const ITEM_GAP_MS = 1200;
const UNGRADED_RESPONSE = { result: 'SKIPPED', heard: null } as const;

export function createAmbientMode(context: ModeContext): ModeHandler {
  const { deck, timer, ambientPauseSeconds, setPhase } = context;

  return {
    async promptItem(item, signal) {
      await presentCardSide(context, getPrompt(deck, item), signal);
      for (let remainingSeconds = ambientPauseSeconds; remainingSeconds > 0; remainingSeconds -= 1) {
        setPhase({ kind: 'recalling', remainingSeconds, totalSeconds: ambientPauseSeconds });
        await waitForDelay(timer, SECOND_MS, signal);
      }
      // The answer precedes the attempt, so a pause that cuts it off repeats the item.
      setPhase({ kind: 'feedback', response: UNGRADED_RESPONSE });
      await presentCardSide(context, getAnswer(deck, item), signal);
      return UNGRADED_RESPONSE;
    },

    async presentFeedback(item, response, signal) {
      setPhase({ kind: 'feedback', response });
      await waitForDelay(timer, ITEM_GAP_MS, signal);
    },
  };
}
