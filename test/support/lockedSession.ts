import { createLockedDevice } from './lockedDevice';
import { createLauncherFixture, startFixtureSession } from './sessionFixture';

/** Starts a session on the real adapters, then locks the phone: `setTimeout` stops, and no microphone can start. */
export async function startLockedSession(operatingSystem, options = {}) {
  const device = await createLockedDevice(operatingSystem);
  const { appState, audioModule, recognitionModule, speechModule } = device;
  const fixture = await createLauncherFixture({ ...options, device });
  jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
  const session = await startFixtureSession({
    ...fixture,
    emitTranscripts: (...transcripts) => recognitionModule.emitResult(transcripts),
  });

  function setLocked(isLocked) {
    appState.currentState = isLocked ? 'background' : 'active';
    audioModule.behavior.canStartStream = !isLocked;
  }
  setLocked(true);

  return {
    ...session,
    unlockPhone: () => setLocked(false),
    getSpokenTexts: () => speechModule.utterances.map(({ text }) => text),

    beginCall() {
      audioModule.behavior.canPlay = false;
      if (audioModule.isLoopPlaying()) audioModule.loseFocus();
    },

    endCall() {
      audioModule.behavior.canPlay = true;
      if (audioModule.getLoopPlayer()) audioModule.regainFocus();
    },
  };
}
