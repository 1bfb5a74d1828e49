import { gradeResponse } from '../../grading/gradeResponse';
import { partitionAnswers, type SessionItem } from '../sessionItem';
import type { ItemResponse } from '../sessionSnapshot';

import type { ControlCommand, ModeContext } from './modeHandler';

/** Listens for the answer of `item` and grades what is heard. */
export async function listenForAnswer(
  { deck, responseListener }: ModeContext,
  item: SessionItem,
  signal: AbortSignal,
): Promise<ItemResponse | ControlCommand> {
  const expected = { ...partitionAnswers(deck, item), ...deck.contextBySide[item.answerSide] };
  const transcripts = await responseListener.listenForResponse(expected, signal);
  const heard = transcripts[0] ?? null;
  const gradeResult = gradeResponse({ ...expected, transcripts });
  switch (gradeResult) {
    case 'CORRECT':
      return { result: 'CORRECT', heard };
    case 'WRONG':
    case 'DONT_KNOW':
      return { result: 'WRONG', heard };
    case 'SKIP':
      return { result: 'SKIPPED', heard };
    default:
      return gradeResult;
  }
}
