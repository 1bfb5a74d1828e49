import { IOS } from '../../../test/support/doubles/lockedPhone';
import { createRecognizerFixture } from '../../../test/support/doubles/recognizerFixture';

/** Returns a recognition that has been capturing for 2 s. */
async function createListeningFixture(behavior = {}) {
  const fixture = createRecognizerFixture(behavior);
  const listening = await fixture.startListening();
  await fixture.timer.advanceTime(2000);
  return { ...fixture, ...listening };
}

describe('an engine that ends after 2 s', () => {
  test.each(['no-speech', 'speech-timeout'])('is restarted after the error "%s"', async (errorCode) => {
    const { timer, recognitionModule } = await createListeningFixture();

    recognitionModule.failRequest(errorCode);
    await timer.advanceTime(400);

    expect(recognitionModule.isCapturing()).toBe(true);
  });

  test.each([0, 1, 2])('is restarted once after %i end events', async (endEventCount) => {
    const { timer, recognitionModule } = await createListeningFixture({ endEventCount });

    recognitionModule.failRequest('no-speech');
    await timer.advanceTime(4000);

    expect(recognitionModule.requests).toHaveLength(2);
  });

  test('does not report readiness again', async () => {
    const { timer, recognitionModule, listener } = await createListeningFixture();

    recognitionModule.endRequest();
    await timer.advanceTime(400);

    expect(listener.onReady).toHaveBeenCalledTimes(1);
  });

  test('keeps the speech from before the restart', async () => {
    const { timer, recognitionModule, listener } = await createListeningFixture();
    recognitionModule.emitResult(['der']);
    recognitionModule.endRequest();
    await timer.advanceTime(400);

    recognitionModule.emitResult(['Hund']);

    expect(listener.onTranscripts).toHaveBeenLastCalledWith(['der Hund']);
  });

  test('is not restarted after stop', async () => {
    const { timer, recognitionModule, recognition } = await createListeningFixture();
    recognitionModule.endRequest();
    await timer.advanceTime(100);

    await timer.awaitResult(recognition.stop(), 2000);

    expect(recognitionModule.requests).toHaveLength(1);
  });

  test('reports a restart that still hangs at stop as a failure', async () => {
    const { timer, recognitionModule, recognition, listener } = await createListeningFixture();
    recognitionModule.behavior.startDelayMs = Infinity;
    recognitionModule.endRequest();
    await timer.advanceTime(2000);

    const failureAtStop = recognition.stop().then(() => listener.onFailure.mock.lastCall);

    expect(await timer.awaitResult(failureAtStop, 2000)).toEqual(['transient']);
  });
});

describe('failures', () => {
  test.each([
    ['audio-capture', 'microphone-unavailable'],
    ['not-allowed', 'permission-denied'],
    ['service-not-allowed', 'service-unavailable'],
    ['language-not-supported', 'service-unavailable'],
    ['busy', 'transient'],
    ['too-many-requests', 'transient'],
  ])('"%s" at the start gives "%s"', async (startError, expectedFailure) => {
    const { listener } = await createListeningFixture({ startError });

    expect(listener.onFailure.mock.calls).toEqual([[expectedFailure]]);
  });

  test.each([
    ['interrupted', 'interrupted'],
    ['not-allowed', 'service-unavailable'],
    ['client', 'transient'],
    ['network', 'transient'],
    ['unknown', 'transient'],
  ])('"%s" during capture gives "%s"', async (errorCode, expectedFailure) => {
    const { timer, recognitionModule, listener } = await createListeningFixture();

    recognitionModule.failRequest(errorCode);
    await timer.advanceTime(0);

    expect(listener.onFailure.mock.calls).toEqual([[expectedFailure]]);
  });

  test('an engine that never starts fails after 3 s', async () => {
    const { timer, listener } = await createListeningFixture({ startDelayMs: Infinity });

    await timer.advanceTime(1000);

    expect(listener.onFailure).toHaveBeenCalledWith('transient');
  });

  test('an error that follows the end event is reported', async () => {
    const { timer, recognitionModule, listener } = await createListeningFixture({ platform: IOS });

    recognitionModule.emit('end');
    recognitionModule.emit('error', { error: 'interrupted' });
    await timer.advanceTime(0);

    expect(listener.onFailure).toHaveBeenCalledWith('interrupted');
  });

  test('an engine that twice ends at once without an error is a failure, not silence', async () => {
    const { timer, recognitionModule, startListening } = createRecognizerFixture({ platform: IOS });
    recognitionModule.addListener('start', recognitionModule.endRequest);

    const { listener } = await startListening();
    await timer.advanceTime(1000);

    expect(listener.onFailure).toHaveBeenCalledWith('transient');
  });
});

describe('the next recognition', () => {
  test.each([0, 1, 2])('starts after a request that emits %i end events', async (endEventCount) => {
    const { timer, recognition, startListening } = await createListeningFixture({ endEventCount });
    recognition.abort();

    const { listener } = await startListening();
    await timer.advanceTime(2000);

    expect(listener.onReady).toHaveBeenCalledTimes(1);
  });

  test('ignores an end event that precedes its start event', async () => {
    const { timer, recognitionModule, startListening } = createRecognizerFixture({ startDelayMs: 500 });
    await startListening();

    recognitionModule.emit('end');
    await timer.advanceTime(2000);

    expect(recognitionModule.requests).toHaveLength(1);
  });

  test('waits for the engine even if a recognition in between never started', async () => {
    const { timer, recognizer, startListening } = await createListeningFixture();
    recognizer.startRecognition({ locale: 'de-DE', isOnline: false, contextualPhrases: [] }, {}).abort();

    const { listener } = await startListening();
    await timer.advanceTime(400);

    expect(listener.onReady).toHaveBeenCalledTimes(1);
  });
});
