import { createAttemptLog, isSilence } from './attemptLog';
import type { ControlCommand, ModeHandler } from './modes/modeHandler';
import { PauseError, type PauseReason } from './pauseReason';
import type { SessionState } from './session';
import type { SessionAudio } from './sessionAudio';
import type { SessionItem } from './sessionItem';
import type { ItemResponse, SnapshotStore } from './sessionSnapshot';
import type { SessionStore } from './sessionStore';
import { createTaskRunner } from './taskRunner';

interface ResumeOptions {
  /** True if the headset, the lock screen or the end of a call resumed the session. */
  isRemote?: boolean;
  /** True to delete the silent attempts that caused the pause, so that their items are asked again. */
  shouldDiscardSilences?: boolean;
}

/** Each control does nothing in a state to which it does not apply. */
export interface SessionEngine {
  start(): void;
  pause(reason: PauseReason): void;
  resume(options?: ResumeOptions): void;
  skipItem(): void;
  regradeLastAttempt(): void;
  stop(): void;
  /** Ends the session without an announcement. Resolves once the audio is released. */
  dispose(): Promise<void>;
}

interface EngineDependencies {
  sessionId: string;
  items: SessionItem[];
  modeHandler: ModeHandler;
  audio: SessionAudio;
  store: SessionStore;
  snapshots: SnapshotStore;
}

/** Runs outside React and waits only through `Timer`, because both rendering and `setTimeout` stop on a locked phone. */
export function createSessionEngine(dependencies: EngineDependencies): SessionEngine {
  const { sessionId, items, modeHandler, audio, store, snapshots } = dependencies;
  const { getSnapshot, updateSnapshot } = snapshots;
  const attemptLog = createAttemptLog(sessionId, store, snapshots);
  const { replaceTask, abortTask } = createTaskRunner(handleError);
  let isFinishing = false;
  // The end of a call resumes a session by itself, possibly while nobody is listening.
  let isPresenceConfirmed = true;

  const isInState = (state: SessionState) => !isFinishing && getSnapshot().state === state;

  // A failed write must not keep the microphone open. The next launch marks an unfinished session as ABORTED.
  const saveState = (state: SessionState) => store.saveSessionState(sessionId, state).catch(() => 'failed' as const);

  function handleError(error: unknown) {
    if (error instanceof PauseError) return pauseSession(error.reason);
    console.error(error);
    pauseSession('unexpected-error');
  }

  async function runItems(signal: AbortSignal) {
    while (!signal.aborted) {
      if (attemptLog.hasReachedSilenceLimit()) return pauseSession('silence');
      const itemIndex = attemptLog.getNextIndex();
      const item = items[itemIndex];
      if (!item) return finishSession('DONE');

      updateSnapshot({ itemIndex, phase: { kind: 'speaking' } });
      const response = await modeHandler.promptItem(item, signal);
      const isCommand = typeof response === 'string';
      if (!isCommand && isSilence(response) && !isPresenceConfirmed) return pauseSession('silence');
      isPresenceConfirmed = true;
      if (isCommand) executeCommand(response);
      else await completeItem(item, response, signal);
    }
  }

  async function completeItem(item: SessionItem, response: ItemResponse, signal: AbortSignal) {
    // Recording advances the position, so a pause during the feedback cannot grade `item` twice.
    await attemptLog.recordAttempt(item, response);
    await presentFeedback(item, response, signal);
    // "I was right" is said during the next item, which the last item does not have.
    const isFinalMiss = response.result === 'WRONG' && item === items.at(-1);
    if (isFinalMiss && (await modeHandler.listenForRegrade?.(item, signal))) regradeLastAttempt();
  }

  async function presentFeedback(item: SessionItem, response: ItemResponse, signal: AbortSignal) {
    signal.throwIfAborted();
    updateSnapshot({ itemIndex: items.indexOf(item) });
    await modeHandler.presentFeedback(item, response, signal);
  }

  /** REPEAT needs no action: the loop asks the same item again. */
  function executeCommand(command: ControlCommand) {
    if (command === 'PAUSE') pauseSession('user');
    if (command === 'STOP') finishSession('ABORTED');
    if (command === 'REGRADE') regradeLastAttempt();
  }

  function pauseSession(reason: PauseReason) {
    if (!isInState('RUNNING')) {
      // An interruption also ends the announcement of a pause or of the summary.
      if (reason === 'interruption') void abortTask();
      return;
    }
    updateSnapshot({ state: 'PAUSED', pauseReason: reason });
    replaceTask(async (signal) => {
      await saveState('PAUSED');
      await audio.pause(reason, signal);
    });
  }

  function resumeSession({ isRemote = false, shouldDiscardSilences = false }: ResumeOptions = {}) {
    if (!isInState('PAUSED')) return;
    isPresenceConfirmed = !isRemote;
    if (shouldDiscardSilences) updateSnapshot({ regradableAttempt: null });
    updateSnapshot({ state: 'RUNNING', phase: { kind: 'speaking' } });
    replaceTask(async (signal) => {
      if (shouldDiscardSilences) await attemptLog.discardSilentAttempts();
      attemptLog.resetSilenceCount();
      updateSnapshot({ itemIndex: Math.min(attemptLog.getNextIndex(), items.length - 1) });
      const isDeleted = (await saveState('RUNNING')) === null;
      if (isDeleted) return finishSession('ABORTED');
      await audio.resume(signal);
      await runItems(signal);
    });
  }

  function skipItem() {
    const { itemIndex } = getSnapshot();
    const item = items[itemIndex];
    if (!isInState('RUNNING') || !item) return;
    replaceTask(async (signal) => {
      const response = { result: 'SKIPPED', heard: null } as const;
      const isUnanswered = attemptLog.getNextIndex() === itemIndex;
      if (isUnanswered) await attemptLog.recordAttempt(item, response);
      // This task can have replaced a pending resume.
      await audio.resume(signal);
      if (isUnanswered) await presentFeedback(item, response, signal);
      await runItems(signal);
    });
  }

  function regradeLastAttempt() {
    const attempt = getSnapshot().regradableAttempt;
    if (!isInState('RUNNING') || !attempt) return;
    replaceTask(async (signal) => {
      await attemptLog.regradeAttempt(attempt);
      // This task can have replaced a pending resume.
      await audio.resume(signal);
      await presentFeedback(attempt.item, { result: 'CORRECT', heard: null }, signal);
      await runItems(signal);
    });
  }

  function finishSession(state: 'DONE' | 'ABORTED') {
    if (isFinishing) return;
    isFinishing = true;
    replaceTask(async (signal) => {
      const session = await saveState(state);
      // The summary screen reads the stored session, so it appears only after the write.
      updateSnapshot({ state });
      await audio.finish(session === 'failed' ? null : session, signal);
    });
  }

  return {
    start: () => replaceTask(runItems),
    pause: pauseSession,
    resume: resumeSession,
    skipItem,
    regradeLastAttempt,
    stop: () => finishSession('ABORTED'),
    dispose() {
      finishSession('ABORTED');
      return abortTask();
    },
  };
}
