import { loadGradingTables } from '../grading/loadGradingTables';
import type { AudioSessionListener } from '../speech/audioSession';

import { createLiveSession, type LiveSession } from './liveSession';
import { planSession, type PlanFailure, type SessionPlan, type SessionRequest } from './planSession';
import { usesMicrophone } from './session';
import type { SessionDependencies } from './sessionDependencies';
import { ANSWER_SIDES_BY_DIRECTION } from './sessionItem';
import type { InsertSessionResult } from './sessionStore';

type DeviceFailure = { kind: 'microphone-denied' } | { kind: 'audio-unavailable' };

export type StartFailure = PlanFailure | DeviceFailure;
type StartResult = InsertSessionResult | StartFailure;

/** Starts sessions, one at a time. */
export interface SessionLauncher {
  /** While a session is starting or running, a call returns that session, so a double tap starts one. */
  startSession(request: SessionRequest): Promise<StartResult>;
  /** Returns null unless `sessionId` is the session that was started last. */
  findLiveSession(sessionId: string): LiveSession | null;
  /** Ends the current session, if any, as ABORTED. A start that has stored nothing yet gives 'audio-unavailable'. */
  dispose(): Promise<void>;
}

export function createSessionLauncher(dependencies: SessionDependencies): SessionLauncher {
  const { store, speechRecognizer, audioSession, appName } = dependencies;
  let liveSession: LiveSession | null = null;
  let pendingStart: Promise<StartResult> | null = null;
  let isStartCancelled = false;

  /** An event can arrive between the activation of the audio and the creation of the engine. */
  function callAfterStart(callback: () => void) {
    if (pendingStart) pendingStart.then(callback, callback);
    else callback();
  }

  const audioListener: AudioSessionListener = {
    onPause: () => callAfterStart(() => liveSession?.engine.pause('interruption')),
    onResume: () => callAfterStart(() => liveSession?.engine.resume({ isRemote: true })),
  };

  async function prepareDevice({ list, mode, deck, settings }: SessionPlan): Promise<DeviceFailure | null> {
    if (mode === 'TAP') return null;
    if (usesMicrophone(mode)) {
      const isPermitted = await speechRecognizer.requestPermission({ isOnline: settings.isOnlineRecognitionAllowed });
      if (!isPermitted) return { kind: 'microphone-denied' };
      ANSWER_SIDES_BY_DIRECTION[list.direction].forEach((side) => loadGradingTables(deck.contextBySide[side].language));
    }
    if (isStartCancelled) return { kind: 'audio-unavailable' };
    const options = { title: list.name, subtitle: appName, usesMicrophone: usesMicrophone(mode) };
    return (await audioSession.activate(options, audioListener)) === 'active' ? null : { kind: 'audio-unavailable' };
  }

  async function launchSession(request: SessionRequest): Promise<StartResult> {
    isStartCancelled = false;
    if (liveSession?.snapshots.getSnapshot().state === 'RUNNING') return { kind: 'started', sessionId: liveSession.id };
    const plan = await planSession(dependencies, request);
    if (plan.kind !== 'planned') return plan;
    await liveSession?.engine.dispose();
    const deviceFailure = await prepareDevice(plan);
    if (deviceFailure) return deviceFailure;

    // The session is stored last, so that only one that really starts counts toward the daily limit.
    let result: InsertSessionResult | undefined;
    try {
      if (isStartCancelled) return { kind: 'audio-unavailable' };
      result = await store.insertSession({
        listId: request.listId,
        mode: request.mode,
        isRetry: request.selection.kind === 'retry',
      });
    } finally {
      if (result?.kind !== 'started') await audioSession.deactivate();
    }
    if (result.kind === 'started') {
      liveSession = createLiveSession(dependencies, result.sessionId, plan);
      if (!isStartCancelled) liveSession.engine.start();
    }
    return result;
  }

  return {
    startSession(request) {
      pendingStart ??= launchSession(request).finally(() => {
        pendingStart = null;
      });
      return pendingStart;
    },
    findLiveSession: (sessionId) => (liveSession?.id === sessionId ? liveSession : null),
    async dispose() {
      isStartCancelled = true;
      if (pendingStart) await Promise.allSettled([pendingStart]);
      await liveSession?.engine.dispose();
    },
  };
}
