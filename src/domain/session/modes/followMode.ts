import { waitForDelay } from '../../time/timer';
import { getAnswer } from '../sessionItem';

import { listenForAnswer } from './listenForAnswer';
import type { ModeContext, ModeHandler } from './modeHandler';
import { presentCardSide } from './presentCardSide';

const ITEM_GAP_MS = 500;

export function createFollowMode(context: ModeContext): ModeHandler {
  return {
    async promptItem(item, signal) {
      await presentCardSide(context, getAnswer(context.deck, item), signal);
      const response = await listenForAnswer(context, item, signal);
      const isCommand = typeof response === 'string';
      return isCommand ? response : { result: 'SKIPPED', heard: response.heard };
    },

    presentFeedback: (_item, _response, signal) => waitForDelay(context.timer, ITEM_GAP_MS, signal),
  };
}
