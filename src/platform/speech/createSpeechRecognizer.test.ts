import { ANDROID_12, ANDROID_13, IOS } from '../../../test/support/doubles/lockedPhone';
import { createRecognizerFixture } from '../../../test/support/doubles/recognizerFixture';

describe('requestPermission', () => {
  test.each([
    ['on-device recognition needs the microphone', false, { isMicrophoneGranted: false }, false],
    ['on-device recognition needs no speech permission', false, { isSpeechGranted: false }, true],
    ['online recognition needs the speech permission', true, { isSpeechGranted: false }, false],
    ['both permissions permit online recognition', true, {}, true],
  ])('%s', async (_description, isOnline, behavior, expectedResult) => {
    const { recognizer } = createRecognizerFixture({ platform: IOS, ...behavior });

    expect(await recognizer.requestPermission({ isOnline })).toBe(expectedResult);
  });
});

describe('request options', () => {
  test.each([
    [IOS, true],
    [ANDROID_13, true],
    [ANDROID_12, false],
  ])('on %j continuous mode is %s', async (platform, expectedContinuous) => {
    const { recognitionModule, startListening } = createRecognizerFixture({ platform });

    await startListening({ isOnline: true });

    expect(recognitionModule.requests[0].continuous).toBe(expectedContinuous);
  });

  test("the iOS category is the audio session's own", async () => {
    const { recognitionModule, startListening } = createRecognizerFixture({ platform: IOS });

    await startListening();

    expect(recognitionModule.requests[0].iosCategory).toEqual({
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
      mode: 'default',
    });
  });

  test('the engine gets the contextual phrases', async () => {
    const { recognitionModule, startListening } = createRecognizerFixture();

    await startListening({ contextualPhrases: ['Blutdruck'] });

    expect(recognitionModule.requests[0].contextualStrings).toEqual(['Blutdruck']);
  });
});

describe('results', () => {
  test('an interim result replaces the previous one', async () => {
    const { recognitionModule, startListening } = createRecognizerFixture();
    const { listener } = await startListening();

    recognitionModule.emitResult(['Mund']);
    recognitionModule.emitResult(['Hund', 'Bund']);

    expect(listener.onTranscripts.mock.calls).toEqual([[['Mund']], [['Hund', 'Bund']]]);
  });

  test('a segment after a final result is appended', async () => {
    const { recognitionModule, startListening } = createRecognizerFixture({ platform: IOS });
    const { listener } = await startListening();

    recognitionModule.emitResult(['der'], true);
    recognitionModule.emitResult([' Hund']);

    expect(listener.onTranscripts).toHaveBeenLastCalledWith(['der Hund']);
  });

  test.each([
    [-5, 0],
    [4, 0.5],
    [12, 1],
  ])('the volume %d is the input level %d', async (value, expectedLevel) => {
    const { recognitionModule, startListening } = createRecognizerFixture();
    const { listener } = await startListening();

    recognitionModule.emit('volumechange', { value });

    expect(listener.onInputLevel).toHaveBeenCalledWith(expectedLevel);
  });
});

describe('stop', () => {
  test('the final result arrives before stop resolves', async () => {
    const { timer, startListening } = createRecognizerFixture({ finalTranscripts: ['Hund'] });
    const { recognition, listener } = await startListening();

    const transcriptsAtStop = recognition.stop().then(() => listener.onTranscripts.mock.lastCall);

    expect(await timer.awaitResult(transcriptsAtStop, 100)).toEqual([['Hund']]);
  });

  describe.each([
    ['a "client" error', { stopError: 'client' }],
    ['a "no-speech" error', { stopError: 'no-speech' }],
    ['an empty final result', { finalTranscripts: [] }],
    ['a blank final result', { finalTranscripts: [' '] }],
    ['no event', { endEventCount: 0 }],
  ])('when the engine answers with %s', (_description, behavior) => {
    test('the last interim result stands', async () => {
      const { timer, recognitionModule, startListening } = createRecognizerFixture(behavior);
      const { recognition, listener } = await startListening();
      recognitionModule.emitResult(['Hund']);

      await timer.awaitResult(recognition.stop(), 1000);

      expect(listener.onTranscripts.mock.calls).toEqual([[['Hund']]]);
    });

    test('no failure is reported', async () => {
      const { timer, startListening } = createRecognizerFixture(behavior);
      const { recognition, listener } = await startListening();

      await timer.awaitResult(recognition.stop(), 6000);

      expect(listener.onFailure).not.toHaveBeenCalled();
    });

    test('stop resolves within 1 s', async () => {
      const { timer, startListening } = createRecognizerFixture(behavior);
      const { recognition } = await startListening();

      expect(await timer.awaitResult(recognition.stop(), 1000)).toBeUndefined();
    });
  });

  test('a network error after stop is a failure, not silence', async () => {
    const { timer, startListening } = createRecognizerFixture({ stopError: 'network' });
    const { recognition, listener } = await startListening();

    await timer.awaitResult(recognition.stop(), 100);

    expect(listener.onFailure).toHaveBeenCalledWith('transient');
  });
});

describe('abort', () => {
  test('the microphone closes for good', async () => {
    const { timer, recognitionModule, startListening } = createRecognizerFixture();
    const { recognition } = await startListening();

    recognition.abort();
    await timer.advanceTime(6000);

    expect(recognitionModule.isCapturing()).toBe(false);
  });

  test('a late result is dropped', async () => {
    const { recognitionModule, startListening } = createRecognizerFixture();
    const { recognition, listener } = await startListening();

    recognition.abort();
    recognitionModule.emitResult(['Hund']);

    expect(listener.onTranscripts).not.toHaveBeenCalled();
  });

  test('a pending failure is dropped', async () => {
    const { timer, recognitionModule, startListening } = createRecognizerFixture();
    const { recognition, listener } = await startListening();

    recognitionModule.failRequest('interrupted');
    recognition.abort();
    await timer.advanceTime(6000);

    expect(listener.onFailure).not.toHaveBeenCalled();
  });

  test('a microphone that opens after the abort is closed', async () => {
    const behavior = { platform: IOS, startDelayMs: 800, startsAfterAbort: true };
    const { timer, recognitionModule, startListening } = createRecognizerFixture(behavior);
    const { recognition } = await startListening();

    recognition.abort();
    await timer.advanceTime(1000);

    expect(recognitionModule.isCapturing()).toBe(false);
  });

  test('aborting an ended recognition leaves the next one running', async () => {
    const { timer, recognitionModule, startListening } = createRecognizerFixture();
    const { recognition: endedRecognition } = await startListening();
    await timer.awaitResult(endedRecognition.stop(), 1000);
    await startListening();

    endedRecognition.abort();
    await timer.advanceTime(100);

    expect(recognitionModule.isCapturing()).toBe(true);
  });
});
