import { createAudioSession } from '../../../src/platform/audio/createAudioSession';

import { createAudioModuleDouble } from './audioModuleDouble';
import { createBackgroundServiceDouble } from './backgroundServiceDouble';
import { createLockedPhoneTimer } from './lockedPhone';
import { createNativeEmitter } from './nativeEmitter';

export const SESSION_OPTIONS = { title: 'Ward words', subtitle: 'Active', usesMicrophone: true };

/** Longer than the timeouts that one operation can meet. */
const OPERATION_DURATION_MS = 10_000;

/** The real audio session over module doubles that have `behavior`. */
export function createAudioSessionFixture(
  platform,
  behavior = {},
  timer = createLockedPhoneTimer(),
  recognitionModule = createNativeEmitter(),
) {
  const audioModule = createAudioModuleDouble(timer, behavior);
  const backgroundService = createBackgroundServiceDouble(timer, behavior);
  const appState = { currentState: 'active' };
  const cacheFileNames = new Set();
  const listener = { onPause: jest.fn(), onResume: jest.fn() };
  const audioSession = createAudioSession({
    audioModule,
    backgroundService,
    recognitionModule,
    appState,
    cacheDirectory: {
      list: () => [...cacheFileNames].map((name) => ({ name, delete: () => cacheFileNames.delete(name) })),
    },
    sounds: { silence: 'silence', listening: 'listening', correct: 'correct', wrong: 'wrong' },
    artwork: { localUri: 'file:///cache/artwork.png' },
    platform,
    timer,
  });
  // The session engine answers each `onPause` in this way.
  listener.onPause.mockImplementation(() => audioSession.pause());

  function listHeldResources() {
    const isHeldByResource = {
      audioFocus: audioModule.state.isAudioActive,
      players: audioModule.playersBySource.size > 0,
      microphoneStream: audioModule.isStreamRunning(),
      microphoneService: backgroundService.status !== 'stopped',
      recognizerListener: recognitionModule.listenerCount('start') > 0,
    };
    return Object.keys(isHeldByResource).filter((resource) => isHeldByResource[resource]);
  }

  return {
    timer,
    audioModule,
    backgroundService,
    recognitionModule,
    appState,
    cacheFileNames,
    listener,
    audioSession,
    listHeldResources,
    activateSession: (options = {}) =>
      timer.awaitResult(audioSession.activate({ ...SESSION_OPTIONS, ...options }, listener), OPERATION_DURATION_MS),
    resumeSession: () => timer.awaitResult(audioSession.resume(), OPERATION_DURATION_MS),
    deactivateSession: () => timer.awaitResult(audioSession.deactivate(), OPERATION_DURATION_MS),
  };
}

export async function createActiveSessionFixture(platform, behavior = {}) {
  const fixture = createAudioSessionFixture(platform, behavior);
  await fixture.activateSession();
  return fixture;
}
