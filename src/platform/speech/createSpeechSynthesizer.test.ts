import { ANDROID_13, createLockedPhoneTimer, IOS } from '../../../test/support/doubles/lockedPhone';
import { createSpeechModuleDouble } from '../../../test/support/doubles/speechModuleDouble';

import { createSpeechSynthesizer } from './createSpeechSynthesizer';

const GERMAN_VOICE = { identifier: 'de-de-x-deb-local', name: 'Anna', locale: 'de-DE' };

function createFixture({ platform = ANDROID_13, ...behavior } = {}) {
  const timer = createLockedPhoneTimer();
  const speechModule = createSpeechModuleDouble(timer, platform, behavior);
  const synthesizer = createSpeechSynthesizer({ speechModule, platform, timer });
  const abortController = new AbortController();
  const speakUtterance = (overrides = {}) =>
    synthesizer.speakUtterance({ text: 'Hund', voice: GERMAN_VOICE, rate: 1, ...overrides }, abortController.signal);
  return { timer, utterances: speechModule.utterances, synthesizer, abortController, speakUtterance };
}

describe('speakUtterance', () => {
  test.each([
    ['onDone', 'completed'],
    ['onError', 'failed'],
    ['onStopped', 'failed'],
  ])('%s gives "%s"', async (finalCallback, expectedResult) => {
    const { timer, speakUtterance } = createFixture({ finalCallback });

    expect(await timer.awaitResult(speakUtterance(), 1000)).toBe(expectedResult);
  });

  test('an utterance without any callback fails after 5 s', async () => {
    const { timer, speakUtterance } = createFixture({ callsOnStart: false, finalCallback: null });

    expect(await timer.awaitResult(speakUtterance(), 5000)).toBe('failed');
  });

  test('a word whose completion is lost fails within 5 s', async () => {
    const { timer, speakUtterance } = createFixture({ finalCallback: null });

    expect(await timer.awaitResult(speakUtterance(), 4700)).toBe('failed');
  });

  test('a timeout stops the engine', async () => {
    const { timer, utterances, speakUtterance } = createFixture({ finalCallback: null });

    await timer.awaitResult(speakUtterance(), 5000);

    expect(utterances[0].isSpeaking).toBe(false);
  });

  test.each([
    ['200 letters at half rate', 'a'.repeat(200), 0.5, 40_000],
    ['100 Chinese characters', '犬'.repeat(100), 1, 30_000],
    ['a number of 12 digits', '777777777777', 1, 9000],
  ])('the timeout leaves time for %s', async (_description, text, rate, utteranceDurationMs) => {
    const { timer, speakUtterance } = createFixture({ utteranceDurationMs });

    expect(await timer.awaitResult(speakUtterance({ text, rate }), utteranceDurationMs)).toBe('completed');
  });

  test.each(['onStopped', 'onDone'])(
    'an abort that is followed by %s rejects with the reason',
    async (callbackAfterStop) => {
      const { timer, abortController, speakUtterance } = createFixture({ callbackAfterStop });
      const result = speakUtterance();

      abortController.abort('paused');

      await expect(timer.awaitResult(result, 100)).rejects.toBe('paused');
    },
  );

  test('an abort stops the engine', async () => {
    const { utterances, abortController, speakUtterance } = createFixture();
    const result = speakUtterance();

    abortController.abort('paused');
    await Promise.allSettled([result]);

    expect(utterances[0].isSpeaking).toBe(false);
  });

  test('nothing is spoken under an aborted signal', async () => {
    const { utterances, abortController, speakUtterance } = createFixture();
    abortController.abort('paused');

    await Promise.allSettled([speakUtterance()]);

    expect(utterances).toEqual([]);
  });

  test('a new utterance replaces the current one', () => {
    const { utterances, speakUtterance } = createFixture();

    speakUtterance({ text: 'Hund' });
    speakUtterance({ text: 'Katze' });

    expect(utterances.map(({ isSpeaking }) => isSpeaking)).toEqual([false, true]);
  });

  test('a late onDone of a stopped utterance does not complete the next one', async () => {
    const { timer, speakUtterance } = createFixture({ callbackAfterStop: 'onDone' });
    speakUtterance({ text: 'Hund' });

    expect(await timer.awaitResult(speakUtterance({ text: 'Katze' }), 500)).toBe('pending');
  });

  test.each([
    [ANDROID_13, 'de-DE', 'de'],
    [ANDROID_13, 'iw_IL', 'iw'],
    [ANDROID_13, 'fil-PH', 'fil'],
    [IOS, 'de-AT', 'de-AT'],
  ])('on %j a voice of %s speaks %s', (platform, locale, expectedLanguage) => {
    const { utterances, speakUtterance } = createFixture({ platform });

    speakUtterance({ voice: { ...GERMAN_VOICE, locale } });

    expect(utterances[0].spokenLanguage).toBe(expectedLanguage);
  });

  test.each([ANDROID_13, IOS])('on $os the engine gets the voice identifier', (platform) => {
    const { utterances, speakUtterance } = createFixture({ platform });

    speakUtterance();

    expect(utterances[0].options.voice).toBe('de-de-x-deb-local');
  });

  test.each([
    [ANDROID_13, 1, 1],
    [ANDROID_13, 1.5, 1.5],
    [IOS, 0.5, 0.7],
    [IOS, 1, 1],
    [IOS, 1.5, 1.15],
  ])('on %j the rate %d becomes %d', (platform, rate, expectedRate) => {
    const { utterances, speakUtterance } = createFixture({ platform });

    speakUtterance({ rate });

    expect(utterances[0].options.rate).toBeCloseTo(expectedRate);
  });
});

describe('listVoices', () => {
  test.each(['reject', 'hang', 'empty'])('two queries with the fault "%s" are retried', async (fault) => {
    const { timer, synthesizer } = createFixture({ voiceQueryFaults: [fault, fault] });

    expect(await timer.awaitResult(synthesizer.listVoices(), 10_000)).toEqual([GERMAN_VOICE]);
  });

  test.each(['reject', 'hang', 'empty'])('three queries with the fault "%s" give no voices', async (fault) => {
    const { timer, synthesizer } = createFixture({ voiceQueryFaults: [fault, fault, fault] });

    expect(await timer.awaitResult(synthesizer.listVoices(), 10_000)).toEqual([]);
  });
});
