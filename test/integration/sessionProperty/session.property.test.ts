import * as fc from 'fast-check';

import { MODES } from '../../../src/domain/session/session';

import { createScenarioArbitrary, runScenario } from './scenario';

const PARAMETERS = { seed: 3, numRuns: 50 };
const SPOKEN_MODES = ['ACTIVE', 'AMBIENT', 'FOLLOW'];
const PROMPTS = ['Hund', 'Katze', 'Pferd', 'Vogel', 'Fisch'];
const BOX_BY_RESULT = { CORRECT: 4, WRONG: 1, SKIPPED: 3 };

function assertOutcomes(scenarioArbitrary, assertOutcome) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => assertOutcome(await runScenario(scenario)));
  return fc.assert(property, PARAMETERS);
}

test.each(MODES)('a completed %s session has recorded each item exactly once', async (mode) => {
  await assertOutcomes(createScenarioArbitrary([mode], ['complete']), ({ attempts }) => {
    expect(attempts.map(({ a }) => a)).toEqual(PROMPTS);
  });
});

test('an aborted session has recorded its first items exactly once', async () => {
  await assertOutcomes(createScenarioArbitrary(MODES, ['stop', 'dispose']), ({ attempts }) => {
    expect(attempts.map(({ a }) => a)).toEqual(PROMPTS.slice(0, attempts.length));
  });
});

test('the boxes match the attempts', async () => {
  await assertOutcomes(createScenarioArbitrary(['ACTIVE', 'TAP']), ({ attempts, boxes }) => {
    expect(boxes).toEqual(PROMPTS.map((_prompt, index) => BOX_BY_RESULT[attempts[index]?.result] ?? 3));
  });
});

test('an ungraded mode changes no box', async () => {
  await assertOutcomes(createScenarioArbitrary(['AMBIENT', 'FOLLOW']), ({ boxes }) => {
    expect(boxes).toEqual([3, 3, 3, 3, 3]);
  });
});

test("the session's counters match the attempts", async () => {
  await assertOutcomes(createScenarioArbitrary(MODES), ({ attempts, storedSession }) => {
    const correctCount = attempts.filter(({ result }) => result === 'CORRECT').length;

    expect(storedSession).toMatchObject({ itemCount: attempts.length, correctCount });
  });
});

test('only a recognition with speech or with 6 s of silence is graded', async () => {
  await assertOutcomes(createScenarioArbitrary(['ACTIVE']), ({ gradedOutcomes }) => {
    expect(gradedOutcomes.filter((outcome) => outcome !== 'complete')).toEqual([]);
  });
});

test('no item runs while the audio is paused', async () => {
  await assertOutcomes(createScenarioArbitrary(SPOKEN_MODES), ({ operationsWithoutAudio }) => {
    expect(operationsWithoutAudio).toEqual([]);
  });
});

test('a session ends with its audio released', async () => {
  await assertOutcomes(createScenarioArbitrary(SPOKEN_MODES), (outcome) => {
    expect(outcome).toMatchObject({ isAudioActive: false, isListening: false });
  });
});
