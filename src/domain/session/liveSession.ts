import { createActiveMode } from './modes/activeMode';
import { createAmbientMode } from './modes/ambientMode';
import { createFollowMode } from './modes/followMode';
import { createTapMode } from './modes/tapMode';
import type { SessionPlan } from './planSession';
import { createResponseListener } from './responseListener';
import { isGradedMode } from './session';
import { createSessionAudio, SILENT_SESSION_AUDIO } from './sessionAudio';
import type { SessionDependencies } from './sessionDependencies';
import { createSessionEngine, type SessionEngine } from './sessionEngine';
import { createSnapshotStore, type ItemPhase, type SnapshotStore } from './sessionSnapshot';
import { createSpeaker } from './speaker';

const MODE_FACTORIES = {
  ACTIVE: createActiveMode,
  AMBIENT: createAmbientMode,
  FOLLOW: createFollowMode,
  TAP: createTapMode,
};

/** A session that was started in this process. */
export interface LiveSession {
  id: string;
  plan: SessionPlan;
  engine: SessionEngine;
  snapshots: Pick<SnapshotStore, 'getSnapshot' | 'subscribe'>;
}

export function createLiveSession(
  dependencies: SessionDependencies,
  sessionId: string,
  plan: SessionPlan,
): LiveSession {
  const { store, timer, speechSynthesizer, speechRecognizer, audioSession, announcements, random } = dependencies;
  const { mode, deck, items, settings, voices } = plan;
  const snapshots = createSnapshotStore();
  const setPhase = (phase: ItemPhase) => snapshots.updateSnapshot({ phase });
  const voicePreferences = { ...settings, voices };
  const speaker = createSpeaker(speechSynthesizer, voicePreferences);

  const responseListener = createResponseListener({
    speechRecognizer,
    audioSession,
    timer,
    voicePreferences,
    isGraded: isGradedMode(mode),
    isOnlineAllowed: async () => (await store.getSettings()).isOnlineRecognitionAllowed,
    onProgress: (progress) => setPhase({ kind: 'listening', ...progress }),
  });
  const modeHandler = MODE_FACTORIES[mode]({
    deck,
    timer,
    speaker,
    responseListener,
    audioSession,
    ambientPauseSeconds: settings.ambientPause,
    random,
    setPhase,
  });
  const audio = mode === 'TAP' ? SILENT_SESSION_AUDIO : createSessionAudio(audioSession, speaker, announcements);
  const engine = createSessionEngine({ sessionId, items, modeHandler, audio, store, snapshots });
  return { id: sessionId, plan, engine, snapshots };
}
