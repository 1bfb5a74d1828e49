import type { SessionItem } from '../sessionItem';
import { createChoices } from '../tapChoices';

import type { ModeContext, ModeHandler } from './modeHandler';

const CORRECT_FEEDBACK_MS = 900;

/** Resolves with the first value that is passed to the callback that `publishCallback` receives. */
function waitForInput<Value>(publishCallback: (submit: (value: Value) => void) => void, signal: AbortSignal) {
  return new Promise<Value>((resolve, reject) => {
    signal.throwIfAborted();
    const handleAbort = () => reject(signal.reason);
    signal.addEventListener('abort', handleAbort);
    publishCallback((value) => {
      signal.removeEventListener('abort', handleAbort);
      resolve(value);
    });
  });
}

export function createTapMode({ deck, timer, random, setPhase }: ModeContext): ModeHandler {
  const choicesByItem = new Map<SessionItem, string[]>();

  /** New distractors after a pause would reveal the answer, as the only choice that stays. */
  function getChoices(item: SessionItem): string[] {
    const choices = choicesByItem.get(item) ?? createChoices(deck, item, random);
    choicesByItem.set(item, choices);
    return choices;
  }

  return {
    async promptItem(item, signal) {
      const choices = getChoices(item);
      const choice = await waitForInput<string>(
        (selectChoice) => setPhase({ kind: 'choosing', choices, selectChoice }),
        signal,
      );
      return { result: choice === item.pair[item.answerSide] ? 'CORRECT' : 'WRONG', heard: choice };
    },

    presentFeedback(item, response, signal) {
      return waitForInput<void>((continueSession) => {
        setPhase({ kind: 'choice-feedback', choices: getChoices(item), response, continueSession });
        if (response.result === 'CORRECT') timer.scheduleCallback(continueSession, CORRECT_FEEDBACK_MS);
      }, signal);
    },
  };
}
