import * as fc from 'fast-check';

import { DEFAULT_CONDITIONS } from '../../../dev/fakes/deviceConditions';
import { hasEnded } from '../../../src/domain/session/session';
import { waitForDelay } from '../../../src/domain/time/timer';
import { selectRows } from '../../support/sampleData';
import { MINUTE_MS, startSession } from '../../support/sessionFixture';
import { openSqlJsConnection } from '../../support/sqlJsConnection';
import { createTestDevice } from '../../support/testDevice';

import { observeSession } from './observeSession';
import { createStepsArbitrary, runSteps } from './steps';

const MAX_STEP_COUNT = 60;
const FAULT_DURATION_MS = 3000;

function submitResponse({ getSnapshot, services }, text) {
  const { phase } = getSnapshot();
  phase.selectChoice?.(text);
  phase.continueSession?.();
  services.speechRecognizer.simulateSpeech(text);
}

function submitAnswer(session) {
  submitResponse(session, session.plan.items[session.getSnapshot().itemIndex].pair.b);
}

function injectFault({ conditions, timer }, name, value) {
  conditions[name] = value;
  timer.scheduleCallback(() => (conditions[name] = DEFAULT_CONDITIONS[name]), FAULT_DURATION_MS);
}

const ACTIONS = {
  submitAnswer,
  submitWrongAnswer: (session) => submitResponse(session, 'mouse'),
  sayRegrade: ({ emitTranscripts }) => emitTranscripts('I was right'),
  sayRepeat: ({ emitTranscripts }) => emitTranscripts('repeat'),
  pauseSession: ({ engine }) => engine.pause('user'),
  resumeSession: ({ engine }) => engine.resume(),
  discardSilences: ({ engine }) => engine.resume({ shouldDiscardSilences: true }),
  skipItem: ({ engine }) => engine.skipItem(),
  regradeAttempt: ({ engine }) => engine.regradeLastAttempt(),
  skipDuringResume({ engine }) {
    engine.resume();
    engine.skipItem();
  },
  regradeDuringResume({ engine }) {
    engine.resume();
    engine.regradeLastAttempt();
  },
  interruptAudio: ({ services }) => services.audioSession.simulateInterruption(),
  pressHeadsetPlay: ({ services }) => services.audioSession.simulateHeadsetPlay(),
  failRecognizer: (session) => injectFault(session, 'recognitionFailure', 'transient'),
  interruptRecognizer: (session) => injectFault(session, 'recognitionFailure', 'interrupted'),
  failSynthesizer: (session) => injectFault(session, 'synthesizer', 'failing'),
  failMicrophone: (session) => injectFault(session, 'audio', 'microphone-unavailable'),
  failStorage: (session) => injectFault(session, 'storage', 'full'),
};

const ENDINGS = {
  complete(session) {
    Object.assign(session.conditions, DEFAULT_CONDITIONS);
    session.engine.resume();
    submitAnswer(session);
  },
  stop: ({ engine }) => engine.stop(),
  dispose: ({ launcher }) => launcher.dispose(),
};

export function createScenarioArbitrary(modes, endings = Object.keys(ENDINGS)) {
  return fc.record({
    mode: fc.constantFrom(...modes),
    /** The duration of each SQL statement and of resuming the audio. */
    latencyMs: fc.constantFrom(0, 200),
    steps: createStepsArbitrary(ACTIONS, MAX_STEP_COUNT),
    ending: fc.constantFrom(...endings),
  });
}

function addLatency(target, methodName, timer, latencyMs) {
  if (latencyMs === 0) return;
  const method = target[methodName];
  target[methodName] = (...parameters) => waitForDelay(timer, latencyMs).then(() => method(...parameters));
}

/** Runs `steps` in a session of five pairs in box 3, then repeats `ending` until the session has ended. */
export async function runScenario({ mode, latencyMs, steps, ending }) {
  const connection = await openSqlJsConnection();
  const session = await startSession({ mode, device: await createTestDevice({}, connection) });
  const { services, timer } = session;
  addLatency(services.sqlConnection, 'getAllAsync', timer, latencyMs);
  addLatency(services.audioSession, 'resume', timer, latencyMs);
  const observations = observeSession(session);

  await runSteps(session, ACTIONS, steps);
  await session.advanceUntil(() => {
    ENDINGS[ending](session);
    return hasEnded(session.getSnapshot().state);
  });
  await timer.advanceTime(MINUTE_MS);

  const outcome = {
    ...observations,
    attempts: await session.selectAttempts(),
    boxes: await session.selectBoxes(),
    storedSession: (await selectRows(session.database, 'session'))[0],
    isAudioActive: services.audioSession.isActive(),
    isListening: services.speechRecognizer.isListening(),
  };
  await connection.closeAsync();
  return outcome;
}
