import { createActiveSessionFixture } from '../../../test/support/doubles/audioSessionFixture';
import { ANDROID_13, IOS } from '../../../test/support/doubles/lockedPhone';

/** Returns a listening session that lost the audio focus `focusLossDelayMs` after the recognizer became ready. */
async function createFocusLossFixture({ platform = ANDROID_13, focusLossDelayMs = 100 } = {}) {
  const fixture = await createActiveSessionFixture(platform);
  fixture.audioSession.beginListening();
  fixture.recognitionModule.emit('audiostart');
  fixture.recognitionModule.emit('start');
  await fixture.timer.advanceTime(focusLossDelayMs);
  fixture.audioModule.loseFocus();
  await fixture.timer.advanceTime(3000);
  return fixture;
}

test.each([
  [ANDROID_13, 900, 0],
  [ANDROID_13, 1100, 1],
  [IOS, 100, 1],
])('on %j a focus loss %i ms into listening reports %i pauses', async (platform, focusLossDelayMs, expectedCount) => {
  const { listener } = await createFocusLossFixture({ platform, focusLossDelayMs });

  expect(listener.onPause).toHaveBeenCalledTimes(expectedCount);
});

describe("when Android's recognizer holds the audio focus", () => {
  test('endListening waits for the focus', async () => {
    const { timer, audioSession } = await createFocusLossFixture();

    expect(await timer.awaitResult(audioSession.endListening(), 1000)).toBe('pending');
  });

  test('endListening resolves when the focus returns', async () => {
    const { timer, audioModule, audioSession } = await createFocusLossFixture();
    const listeningEnd = audioSession.endListening();

    audioModule.regainFocus();

    expect(await timer.awaitResult(listeningEnd, 10)).toBeUndefined();
  });

  test.each(['onPause', 'onResume'])('a focus that returns does not call %s', async (callbackName) => {
    const { timer, audioModule, audioSession, listener } = await createFocusLossFixture();
    audioSession.endListening();

    audioModule.regainFocus();
    await timer.advanceTime(3000);

    expect(listener[callbackName]).not.toHaveBeenCalled();
  });

  test('a focus that does not return is reported before endListening resolves', async () => {
    const { timer, audioSession, listener } = await createFocusLossFixture();

    const pauseCountAtEnd = audioSession.endListening().then(() => listener.onPause.mock.calls.length);

    expect(await timer.awaitResult(pauseCountAtEnd, 1500)).toBe(1);
  });

  test('a restart of the recognizer may take the focus again', async () => {
    const { timer, audioModule, recognitionModule, listener } = await createFocusLossFixture();
    audioModule.regainFocus();
    await timer.advanceTime(300);

    recognitionModule.emit('audiostart');
    audioModule.loseFocus();
    await timer.advanceTime(100);

    expect(listener.onPause).not.toHaveBeenCalled();
  });

  test('a tone before the focus returns does not cause a pause', async () => {
    const { timer, audioModule, audioSession, listener } = await createFocusLossFixture();
    audioSession.playTone('correct');
    audioSession.endListening();

    audioModule.regainFocus();
    await timer.advanceTime(3000);

    expect(listener.onPause).not.toHaveBeenCalled();
  });

  test('a tone starts as soon as the focus returns', async () => {
    const { timer, audioModule, audioSession } = await createFocusLossFixture();
    audioSession.playTone('correct');

    audioModule.regainFocus();
    await timer.advanceTime(10);

    expect(audioModule.state.playedTones).toEqual(['correct']);
  });

  test('a pause by the app outlasts the return of the focus', async () => {
    const { timer, audioModule, audioSession, listener } = await createFocusLossFixture();
    audioSession.pause();

    audioModule.regainFocus();
    await timer.advanceTime(3000);

    expect(listener.onResume).not.toHaveBeenCalled();
  });
});
