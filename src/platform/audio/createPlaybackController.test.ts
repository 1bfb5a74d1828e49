import {
  createActiveSessionFixture,
  createAudioSessionFixture,
} from '../../../test/support/doubles/audioSessionFixture';
import { ANDROID_13, IOS } from '../../../test/support/doubles/lockedPhone';

describe.each([IOS, ANDROID_13])('on $os', (platform) => {
  describe('interruptions', () => {
    test.each(['loseFocus', 'pressPause'])('%s is reported as one pause', async (trigger) => {
      const { timer, audioModule, listener } = await createActiveSessionFixture(platform);

      audioModule[trigger]();
      await timer.advanceTime(10);

      expect(listener.onPause).toHaveBeenCalledTimes(1);
    });

    test('a pause without a status event is reported within 500 ms', async () => {
      const { timer, audioModule, listener } = await createActiveSessionFixture(platform, { emitsStatus: false });

      audioModule.pressPause();
      await timer.advanceTime(500);

      expect(listener.onPause).toHaveBeenCalledTimes(1);
    });

    test('a player that waits for data is not paused', async () => {
      const { timer, audioModule, listener } = await createActiveSessionFixture(platform);

      audioModule.getLoopPlayer().currentStatus = { playing: false, timeControlStatus: 'waitingToPlayAtSpecifiedRate' };
      await timer.advanceTime(1000);

      expect(listener.onPause).not.toHaveBeenCalled();
    });

    test('a player that resumes by itself after a call is reported as a resume', async () => {
      const { timer, audioModule, listener } = await createActiveSessionFixture(platform);
      audioModule.loseFocus();
      await timer.advanceTime(30_000);

      audioModule.regainFocus();
      await timer.advanceTime(10);

      expect(listener.onResume).toHaveBeenCalledTimes(1);
    });
  });

  describe('pause', () => {
    test('pauses the player', async () => {
      const { audioModule, audioSession } = await createActiveSessionFixture(platform);

      audioSession.pause();

      expect(audioModule.isLoopPlaying()).toBe(false);
    });

    test('is not reported back', async () => {
      const { timer, audioSession, listener } = await createActiveSessionFixture(platform);

      audioSession.pause();
      await timer.advanceTime(1000);

      expect(listener.onPause).not.toHaveBeenCalled();
    });

    test('is not undone by a status event from before it', async () => {
      const { audioModule, audioSession, listener } = await createActiveSessionFixture(platform);
      audioSession.pause();

      audioModule.getLoopPlayer().emit('playbackStatusUpdate', { playing: true, timeControlStatus: 'playing' });

      expect(listener.onResume).not.toHaveBeenCalled();
    });

    test('keeps Play on the headset working', async () => {
      const { timer, audioModule, audioSession, listener } = await createActiveSessionFixture(platform);
      audioSession.pause();

      audioModule.pressPlay();
      await timer.advanceTime(10);

      expect(listener.onResume).toHaveBeenCalledTimes(1);
    });

    test('cancels a pending resume', async () => {
      const { timer, audioModule, audioSession } = await createActiveSessionFixture(platform);
      audioSession.pause();
      audioSession.resume();

      audioSession.pause();
      await timer.advanceTime(5000);

      expect(audioModule.isLoopPlaying()).toBe(false);
    });

    test('pauses a player that the headset started before a failed resume', async () => {
      const { timer, audioModule, audioSession, resumeSession } = await createActiveSessionFixture(platform);
      audioSession.pause();
      audioModule.pressPlay();
      await timer.advanceTime(10);
      audioModule.behavior.failingMethods = ['setIsAudioActiveAsync'];
      await resumeSession();

      audioSession.pause();

      expect(audioModule.isLoopPlaying()).toBe(false);
    });
  });

  describe('resume', () => {
    test('gives "active"', async () => {
      const { audioSession, resumeSession } = await createActiveSessionFixture(platform);
      audioSession.pause();

      expect(await resumeSession()).toBe('active');
    });

    test('is not reported back', async () => {
      const { audioSession, listener, resumeSession } = await createActiveSessionFixture(platform);
      audioSession.pause();

      await resumeSession();

      expect(listener.onResume).not.toHaveBeenCalled();
    });

    test('gives "audio-unavailable" if play() has no effect', async () => {
      const { audioModule, audioSession, resumeSession } = await createActiveSessionFixture(platform);
      audioSession.pause();
      audioModule.behavior.canPlay = false;

      expect(await resumeSession()).toBe('audio-unavailable');
    });

    test('gives "audio-unavailable" without a session', async () => {
      const { resumeSession } = createAudioSessionFixture(platform);

      expect(await resumeSession()).toBe('audio-unavailable');
    });
  });
});
