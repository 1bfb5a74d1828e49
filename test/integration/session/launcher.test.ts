import { updateSettings } from '../../../src/database/settings';
import { waitForDelay } from '../../../src/domain/time/timer';
import { insertActiveSession } from '../../support/sampleData';
import { createLauncherFixture, MINUTE_MS, startSession } from '../../support/sessionFixture';

const countStartedSessions = async ({ store }) => (await store.getAccess()).sessionsStartedToday;

describe('the free limit', () => {
  test('counts a session once across a resume', async () => {
    const session = await startSession({ isPro: false });

    session.engine.pause('user');
    session.engine.resume();
    await session.waitForPhase('listening');

    expect(await countStartedSessions(session)).toBe(1);
  });

  test('counts a double tap on Start once', async () => {
    const fixture = await createLauncherFixture({ isPro: false });

    await Promise.all([fixture.requestSession(), fixture.requestSession()]);

    expect(await countStartedSessions(fixture)).toBe(1);
  });

  test('does not count Start during a running session', async () => {
    const session = await startSession({ isPro: false });

    await session.requestSession();

    expect(await countStartedSessions(session)).toBe(1);
  });

  test('counts "Practise missed again"', async () => {
    const session = await startSession({ isPro: false, pairCount: 1 });
    const missedItems = [{ pairId: session.plan.items[0].pair.id, answerSide: 'b' }];
    await session.waitForState('DONE');

    await session.requestSession({ selection: { kind: 'retry', missedItems } });

    expect(await countStartedSessions(session)).toBe(2);
  });

  test('refuses the fourth session of a day', async () => {
    const fixture = await createLauncherFixture({ isPro: false });
    await Promise.all([1, 2, 3].map(() => insertActiveSession(fixture.database, fixture.listId)));

    expect(await fixture.requestSession()).toEqual({ kind: 'upgrade-required', reason: 'daily-limit' });
  });

  test.each(['AMBIENT', 'FOLLOW'])('refuses %s', async (mode) => {
    const fixture = await createLauncherFixture({ isPro: false, mode });

    expect(await fixture.requestSession()).toEqual({ kind: 'upgrade-required', reason: 'locked-mode' });
  });
});

describe.each([
  [{ microphone: 'denied' }, 'microphone-denied'],
  [{ audio: 'audio-unavailable' }, 'audio-unavailable'],
  [{ audio: 'microphone-unavailable' }, 'audio-unavailable'],
  [{ recognitionSupport: 'online-only' }, 'consent-required'],
  [{ recognitionSupport: 'downloadable' }, 'consent-required'],
])('a start under the conditions %j', (conditions, expectedKind) => {
  test(`gives ${expectedKind}`, async () => {
    const fixture = await createLauncherFixture({ conditions });

    expect(await fixture.requestSession()).toMatchObject({ kind: expectedKind });
  });

  test('does not count toward the free limit', async () => {
    const fixture = await createLauncherFixture({ conditions, isPro: false });

    await fixture.requestSession();

    expect(await countStartedSessions(fixture)).toBe(0);
  });
});

test('a start that fails on a full disk releases the audio', async () => {
  const fixture = await createLauncherFixture({ conditions: { storage: 'full' } });

  await expect(fixture.requestSession()).rejects.toThrow('disk is full');

  expect(fixture.services.audioSession.isActive()).toBe(false);
});

describe('online recognition', () => {
  const CONSENT = { isOnlineRecognitionAllowed: true };

  test.each([
    [undefined, false],
    [CONSENT, true],
  ])('with the settings %j is requested as %s', async (settings, expectedIsOnline) => {
    const session = await startSession({ settings });
    const startRecognition = jest.spyOn(session.services.speechRecognizer, 'startRecognition');

    await session.waitForPhase('listening');

    expect(startRecognition.mock.lastCall[0].isOnline).toBe(expectedIsOnline);
  });

  test('ends when the consent is revoked during a session', async () => {
    const session = await startSession({ settings: CONSENT, conditions: { recognitionSupport: 'online-only' } });

    await updateSettings(session.database, { isOnlineRecognitionAllowed: false });
    await session.waitForState('PAUSED');

    expect(session.getSnapshot().pauseReason).toBe('recognition-unavailable');
  });

  test('begins when the consent is given during a pause', async () => {
    const session = await startSession();
    session.conditions.recognitionSupport = 'online-only';
    await session.waitForState('PAUSED');

    await updateSettings(session.database, CONSENT);
    session.engine.resume();
    await session.speakResponse('dog');

    expect(await session.selectResults()).toEqual(['CORRECT']);
  });
});

describe('a second session', () => {
  async function startSecondSession() {
    const firstSession = await startSession();
    firstSession.engine.pause('user');
    await firstSession.timer.advanceTime(MINUTE_MS);
    await firstSession.requestSession();
    return firstSession;
  }

  test('aborts the paused first one', async () => {
    const firstSession = await startSecondSession();

    expect(await firstSession.selectSessionStates()).toEqual(['ABORTED', 'RUNNING']);
  });

  test('keeps its audio when the first one is disposed again', async () => {
    const firstSession = await startSecondSession();

    await firstSession.engine.dispose();

    expect(firstSession.services.audioSession.isActive()).toBe(true);
  });
});

/** Requests a session whose start waits for 1 s in `methodName` of the dependency `dependencyName`. */
async function beginSlowStart(dependencyName, methodName) {
  const fixture = await createLauncherFixture();
  const dependency = { ...fixture.services, store: fixture.store }[dependencyName];
  const method = dependency[methodName];
  dependency[methodName] = (...parameters) => waitForDelay(fixture.timer, 1000).then(() => method(...parameters));
  fixture.requestSession();
  await fixture.timer.advanceTime(0);
  return fixture;
}

test('a call while the session is being stored pauses it', async () => {
  const fixture = await beginSlowStart('store', 'insertSession');

  fixture.services.audioSession.simulateInterruption();
  await fixture.timer.advanceTime(1000);

  expect(await fixture.selectSessionStates()).toEqual(['PAUSED']);
});

describe.each([
  ['speechRecognizer', 'requestPermission', []],
  ['audioSession', 'activate', []],
  ['store', 'insertSession', ['ABORTED']],
])('dispose during %s.%s', (dependencyName, methodName, expectedStates) => {
  async function disposeDuringStart() {
    const fixture = await beginSlowStart(dependencyName, methodName);
    await Promise.all([fixture.launcher.dispose(), fixture.timer.advanceTime(1000)]);
    return fixture;
  }

  test('leaves no session running', async () => {
    const fixture = await disposeDuringStart();

    expect(await fixture.selectSessionStates()).toEqual(expectedStates);
  });

  test('releases the audio', async () => {
    const fixture = await disposeDuringStart();

    expect(fixture.services.audioSession.isActive()).toBe(false);
  });

  test('speaks nothing', async () => {
    const fixture = await disposeDuringStart();

    expect(fixture.outputs).toEqual([]);
  });
});
