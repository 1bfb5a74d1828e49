import * as fc from 'fast-check';

import { startLockedSession } from '../../support/lockedSession';

import { createStepsArbitrary, runSteps } from './steps';

const PARAMETERS = { seed: 3, numRuns: 40 };
const MAX_STEP_COUNT = 20;
const FAULT_DURATION_MS = 5000;
const RESPONSE_DELAY_MS = 1500;
// On Android, a shorter call that begins with the recognizer cannot be told from the recognizer's own focus request.
const CALL_DURATION_MS = 10_000;

const isInCall = ({ audioModule }) => !audioModule.behavior.canPlay;
const hasMediaControls = (session) => session.audioModule.getLoopPlayer() && !isInCall(session);

function receiveCall(session) {
  if (isInCall(session)) return;
  session.beginCall();
  session.timer.scheduleCallback(session.endCall, CALL_DURATION_MS);
}

const ACTIONS = {
  receiveCall,
  receiveCallAtRecognizerStart(session) {
    const subscription = session.recognitionModule.addListener('start', () => receiveCall(session));
    session.timer.scheduleCallback(subscription.remove, FAULT_DURATION_MS);
  },
  blockRecognizer({ recognitionModule: { behavior }, timer }) {
    behavior.startError = 'busy';
    timer.scheduleCallback(() => (behavior.startError = null), FAULT_DURATION_MS);
  },
  pressHeadsetPause: (session) => hasMediaControls(session) && session.audioModule.pressPause(),
  pressHeadsetPlay: (session) => hasMediaControls(session) && session.audioModule.pressPlay(),
  pauseSession: ({ engine }) => engine.pause('user'),
  resumeSession: ({ engine }) => engine.resume(),
  failRecognizer: ({ recognitionModule }) => recognitionModule.failRequest('network'),
  endRecognition: ({ recognitionModule }) => recognitionModule.endRequest(),
  stallMicrophone: ({ audioModule }) => audioModule.stallStream(),
};

/** Completes a session whose learner answers correctly whenever the microphone is open outside a call. */
async function runScenario(operatingSystem, steps) {
  const session = await startLockedSession(operatingSystem);
  const { recognitionModule, timer, plan, getSnapshot } = session;
  let cancelResponse = () => {};
  function speakAnswer() {
    if (!isInCall(session)) session.emitTranscripts(plan.items[getSnapshot().itemIndex].pair.b);
  }
  const subscription = recognitionModule.addListener('start', () => {
    cancelResponse();
    cancelResponse = timer.scheduleCallback(speakAnswer, RESPONSE_DELAY_MS);
  });

  await runSteps(session, ACTIONS, steps);
  session.unlockPhone();
  await session.advanceUntil(() => {
    session.engine.resume();
    return getSnapshot().state === 'DONE';
  });
  await timer.advanceTime(CALL_DURATION_MS);
  subscription.remove();
  return session;
}

describe.each(['ios', 'android'])('with the real adapters on a locked %s phone', (operatingSystem) => {
  test('no interruption or fault changes a grade', async () => {
    const property = fc.asyncProperty(createStepsArbitrary(ACTIONS, MAX_STEP_COUNT), async (steps) => {
      const session = await runScenario(operatingSystem, steps);

      expect(await session.selectResults()).toEqual(['CORRECT', 'CORRECT', 'CORRECT', 'CORRECT', 'CORRECT']);
    });

    await fc.assert(property, PARAMETERS);
  });

  test('no interruption or fault leaks a resource', async () => {
    const property = fc.asyncProperty(createStepsArbitrary(ACTIONS, MAX_STEP_COUNT), async (steps) => {
      const session = await runScenario(operatingSystem, steps);

      expect(session.listHeldResources()).toEqual([]);
    });

    await fc.assert(property, PARAMETERS);
  });
});
