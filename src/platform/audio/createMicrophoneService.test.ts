import {
  createActiveSessionFixture,
  createAudioSessionFixture,
  SESSION_OPTIONS,
} from '../../../test/support/doubles/audioSessionFixture';
import { ANDROID_13 } from '../../../test/support/doubles/lockedPhone';

const MINUTE_MS = 60_000;

async function createPausedFixture(pauseDurationMinutes, appStateStatus) {
  const fixture = await createActiveSessionFixture(ANDROID_13);
  fixture.audioSession.pause();
  fixture.appState.currentState = appStateStatus;
  await fixture.timer.advanceTime(pauseDurationMinutes * MINUTE_MS);
  return fixture;
}

test('a listening session runs the foreground service', async () => {
  const { listHeldResources } = await createActiveSessionFixture(ANDROID_13);

  expect(listHeldResources()).toEqual(['audioFocus', 'players', 'microphoneService']);
});

test('the service has the types that the manifest declares', async () => {
  const { backgroundService } = await createActiveSessionFixture(ANDROID_13);

  expect(backgroundService.startOptions).toMatchObject([{ foregroundServiceType: ['mediaPlayback', 'microphone'] }]);
});

test('a service that never runs its task gives "microphone-unavailable"', async () => {
  const { activateSession } = createAudioSessionFixture(ANDROID_13, { isServiceRefused: true });

  expect(await activateSession()).toBe('microphone-unavailable');
});

test('the service is not started without the microphone permission', async () => {
  const { backgroundService } = await createActiveSessionFixture(ANDROID_13, { isMicrophoneGranted: false });

  expect(backgroundService.startOptions).toEqual([]);
});

test('the service is not started in the background', async () => {
  const { appState, backgroundService, activateSession } = createAudioSessionFixture(ANDROID_13);
  appState.currentState = 'background';

  await activateSession();

  expect(backgroundService.startOptions).toEqual([]);
});

test('activation waits for the app to return from the permission dialog', async () => {
  const { timer, appState, activateSession } = createAudioSessionFixture(ANDROID_13);
  appState.currentState = 'background';
  timer.scheduleCallback(() => (appState.currentState = 'active'), 300);

  expect(await activateSession()).toBe('active');
});

test('a deactivation lets the service finish starting before it stops it', async () => {
  const { timer, audioSession, backgroundService, listener, deactivateSession } = createAudioSessionFixture(ANDROID_13);
  audioSession.activate(SESSION_OPTIONS, listener);
  await timer.advanceTime(50);

  await deactivateSession();

  expect(backgroundService.status).toBe('stopped');
});

test('a pause of 10 minutes stops the service', async () => {
  const { backgroundService } = await createPausedFixture(10, 'background');

  expect(backgroundService.status).toBe('stopped');
});

test.each([
  [9, 'background', 'active'],
  [11, 'background', 'microphone-unavailable'],
  [11, 'active', 'active'],
])('a resume after %i minutes in the app state "%s" gives "%s"', async (minutes, appStateStatus, expectedResult) => {
  const { resumeSession } = await createPausedFixture(minutes, appStateStatus);

  expect(await resumeSession()).toBe(expectedResult);
});

test('a resume cancels the release of the service', async () => {
  const { timer, backgroundService, resumeSession } = await createPausedFixture(9, 'background');

  await resumeSession();
  await timer.advanceTime(2 * MINUTE_MS);

  expect(backgroundService.status).toBe('running');
});

test('playback continues after a resume without the microphone, so that the reason can be spoken', async () => {
  const { audioModule, resumeSession } = await createPausedFixture(11, 'background');

  await resumeSession();

  expect(audioModule.isLoopPlaying()).toBe(true);
});
