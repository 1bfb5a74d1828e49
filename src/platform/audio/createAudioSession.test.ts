import {
  createActiveSessionFixture,
  createAudioSessionFixture,
  SESSION_OPTIONS,
} from '../../../test/support/doubles/audioSessionFixture';
import { ANDROID_13, IOS } from '../../../test/support/doubles/lockedPhone';

const AUDIO_FAULTS = [
  ['play() has no effect', { canPlay: false }],
  ['no player can be created', { failingMethods: ['createAudioPlayer'] }],
  ['the audio mode is rejected', { failingMethods: ['setAudioModeAsync'] }],
  ['the audio mode call hangs', { hangingMethods: ['setAudioModeAsync'] }],
  ['the activation is rejected', { failingMethods: ['setIsAudioActiveAsync'] }],
  ['the activation hangs', { hangingMethods: ['setIsAudioActiveAsync'] }],
];

describe.each([IOS, ANDROID_13])('on $os', (platform) => {
  describe('activate', () => {
    test('gives "active"', async () => {
      const { activateSession } = createAudioSessionFixture(platform);

      expect(await activateSession()).toBe('active');
    });

    test.each([true, false])('sets a background audio mode with allowsRecording %s', async (usesMicrophone) => {
      const { audioModule, activateSession } = createAudioSessionFixture(platform);

      await activateSession({ usesMicrophone });

      expect(audioModule.state.audioMode).toEqual({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMixPersistent',
        allowsRecording: usesMicrophone,
        allowsBackgroundRecording: false,
        shouldRouteThroughEarpiece: false,
      });
    });

    test('shows the session on the lock screen', async () => {
      const { audioModule } = await createActiveSessionFixture(platform);

      expect(audioModule.state.lockScreenMetadata).toEqual({
        title: 'Ward words',
        artist: 'Active',
        artworkUrl: 'file:///cache/artwork.png',
      });
    });

    test('holds no microphone for a session that uses none', async () => {
      const { activateSession, listHeldResources } = createAudioSessionFixture(platform);

      await activateSession({ usesMicrophone: false });

      expect(listHeldResources()).toEqual(['audioFocus', 'players']);
    });

    test.each(AUDIO_FAULTS)('gives "audio-unavailable" if %s', async (_description, behavior) => {
      const { activateSession } = createAudioSessionFixture(platform, behavior);

      expect(await activateSession()).toBe('audio-unavailable');
    });

    test.each([...AUDIO_FAULTS, ['the microphone is refused', { canStartStream: false, isServiceRefused: true }]])(
      'holds no resource if %s',
      async (_description, behavior) => {
        const { listHeldResources } = await createActiveSessionFixture(platform, behavior);

        expect(listHeldResources()).toEqual([]);
      },
    );

    test('is not undone by a pending deactivation', async () => {
      const { audioSession, audioModule, activateSession } = await createActiveSessionFixture(platform);
      audioSession.deactivate();

      await activateSession();

      expect(audioModule.isLoopPlaying()).toBe(true);
    });
  });

  describe('deactivate', () => {
    test('releases every resource', async () => {
      const { audioSession, deactivateSession, listHeldResources } = await createActiveSessionFixture(platform);
      audioSession.beginListening();

      await deactivateSession();

      expect(listHeldResources()).toEqual([]);
    });

    test('continues after a step that throws', async () => {
      const behavior = { failingMethods: ['clearLockScreenControls'] };
      const { deactivateSession, listHeldResources } = await createActiveSessionFixture(platform, behavior);

      await deactivateSession();

      expect(listHeldResources()).toEqual([]);
    });

    test('reports no pause', async () => {
      const { listener, deactivateSession } = await createActiveSessionFixture(platform);

      await deactivateSession();

      expect(listener.onPause).not.toHaveBeenCalled();
    });

    test('makes a pending activation give "audio-unavailable"', async () => {
      const { timer, audioSession, listener, deactivateSession } = createAudioSessionFixture(platform);
      const activation = audioSession.activate(SESSION_OPTIONS, listener);
      await timer.advanceTime(50);

      await deactivateSession();

      expect(await activation).toBe('audio-unavailable');
    });

    test('leaves an inactive session untouched', async () => {
      const { audioModule, deactivateSession } = createAudioSessionFixture(platform);

      await deactivateSession();

      expect(audioModule.state.audioMode).toBeNull();
    });

    test.each([0, 5, 50, 150])('releases every resource %i ms into an activation', async (delayMs) => {
      const { timer, audioSession, listener, deactivateSession, listHeldResources } =
        createAudioSessionFixture(platform);
      audioSession.activate(SESSION_OPTIONS, listener);
      await timer.advanceTime(delayMs);

      await deactivateSession();

      expect(listHeldResources()).toEqual([]);
    });

    test.each([0, 5, 50, 150])(
      'releases every resource %i ms into a resume that reopens the microphone',
      async (delayMs) => {
        const { timer, audioSession, deactivateSession, listHeldResources } =
          await createActiveSessionFixture(platform);
        audioSession.pause();
        await timer.advanceTime(15 * 60_000);
        audioSession.resume();
        await timer.advanceTime(delayMs);

        await deactivateSession();

        expect(listHeldResources()).toEqual([]);
      },
    );
  });
});

test("deactivate deletes only the recognizer's temporary files", async () => {
  const { cacheFileNames, deactivateSession } = await createActiveSessionFixture(ANDROID_13);
  cacheFileNames.add('temp_3f2b8c1e-7a54-4d09-9b6e-0c1d2e3f4a5b.pcm').add('temp_words.json');

  await deactivateSession();

  expect([...cacheFileNames]).toEqual(['temp_words.json']);
});

test('deactivate leaves the iOS recording category', async () => {
  const { audioModule, deactivateSession } = await createActiveSessionFixture(IOS);

  await deactivateSession();

  expect(audioModule.state.audioMode.allowsRecording).toBe(false);
});

test("enablePlayback overrides the iPhone's silent switch", async () => {
  const { audioModule, audioSession } = createAudioSessionFixture(IOS);

  await audioSession.enablePlayback();

  expect(audioModule.state.audioMode.playsInSilentMode).toBe(true);
});

test('enablePlayback keeps the audio mode of an active session', async () => {
  const { audioModule, audioSession } = await createActiveSessionFixture(IOS);

  await audioSession.enablePlayback();

  expect(audioModule.state.audioMode.shouldPlayInBackground).toBe(true);
});
