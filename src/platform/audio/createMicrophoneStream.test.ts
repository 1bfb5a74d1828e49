import {
  createActiveSessionFixture,
  createAudioSessionFixture,
} from '../../../test/support/doubles/audioSessionFixture';
import { IOS } from '../../../test/support/doubles/lockedPhone';

test('a listening session holds the microphone open', async () => {
  const { listHeldResources } = await createActiveSessionFixture(IOS);

  expect(listHeldResources()).toEqual(['audioFocus', 'players', 'microphoneStream']);
});

test('a stream that cannot start gives "microphone-unavailable"', async () => {
  const { activateSession } = createAudioSessionFixture(IOS, { canStartStream: false });

  expect(await activateSession()).toBe('microphone-unavailable');
});

test('a resume keeps a running stream, since a locked iPhone cannot start another', async () => {
  const { audioModule, audioSession, resumeSession } = await createActiveSessionFixture(IOS);
  audioSession.pause();

  await resumeSession();

  expect(audioModule.state.streamStartCount).toBe(1);
});

test('a stream that a route change has stopped is restarted', async () => {
  const { timer, audioModule } = await createActiveSessionFixture(IOS);

  audioModule.stallStream();
  await timer.advanceTime(2500);

  expect(audioModule.isStreamRunning()).toBe(true);
});

test('a stopped stream is not restarted during a pause', async () => {
  const { timer, audioModule } = await createActiveSessionFixture(IOS);

  audioModule.stallStream();
  audioModule.loseFocus();
  await timer.advanceTime(10_000);

  expect(audioModule.isStreamRunning()).toBe(false);
});

test.each([
  [true, 'active'],
  [false, 'microphone-unavailable'],
])('a resume after a call with canStartStream %s gives "%s"', async (canStartStream, expectedResult) => {
  const { audioModule, audioSession, resumeSession } = await createActiveSessionFixture(IOS);
  audioModule.stallStream();
  audioSession.pause();
  audioModule.behavior.canStartStream = canStartStream;

  expect(await resumeSession()).toBe(expectedResult);
});

test.each([
  [119_000, true],
  [120_000, false],
])('after a pause of %i ms isStreamRunning is %s', async (pauseDurationMs, expectedIsRunning) => {
  const { timer, audioModule, audioSession } = await createActiveSessionFixture(IOS);

  audioSession.pause();
  await timer.advanceTime(pauseDurationMs);

  expect(audioModule.isStreamRunning()).toBe(expectedIsRunning);
});
