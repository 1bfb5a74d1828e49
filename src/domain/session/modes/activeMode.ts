import { getCorrectPhrase } from '../../grading/correctPhrase';
import { gradeResponse } from '../../grading/gradeResponse';
import { waitForDelay } from '../../time/timer';
import { getAnswer, getPrompt } from '../sessionItem';

import { listenForAnswer } from './listenForAnswer';
import type { ModeContext, ModeHandler } from './modeHandler';
import { presentCardSide } from './presentCardSide';

const GAP_AFTER_CORRECT_MS = 500;
const GAP_AFTER_MISS_MS = 1500;

export function createActiveMode(context: ModeContext): ModeHandler {
  const { deck, timer, speaker, responseListener, audioSession, setPhase } = context;

  return {
    async promptItem(item, signal) {
      await presentCardSide(context, getPrompt(deck, item), signal);
      return listenForAnswer(context, item, signal);
    },

    async presentFeedback(item, response, signal) {
      const answer = getAnswer(deck, item);
      const isCorrect = response.result === 'CORRECT';
      const correctPhrase = getCorrectPhrase(answer.language);
      setPhase({ kind: 'feedback', response });
      if (response.result !== 'SKIPPED') await audioSession.playTone(isCorrect ? 'correct' : 'wrong');
      if (isCorrect && correctPhrase) await speaker.speakText(correctPhrase, answer.language, signal);
      await presentCardSide(context, answer, signal);
      await waitForDelay(timer, isCorrect ? GAP_AFTER_CORRECT_MS : GAP_AFTER_MISS_MS, signal);
    },

    async listenForRegrade(item, signal) {
      const sideContext = deck.contextBySide[item.answerSide];
      const transcripts = await responseListener.listenForCommand(sideContext, signal);
      return gradeResponse({ ...sideContext, expectedAnswers: [], otherAnswers: [], transcripts }) === 'REGRADE';
    },
  };
}
