import { insertList } from '../../src/database/lists';
import { openDatabase } from '../../src/database/openDatabase';
import { createSessionStore } from '../../src/database/sessionStore';
import { updateSettings } from '../../src/database/settings';
import { createSessionLauncher } from '../../src/domain/session/sessionLauncher';
import { createAnnouncements } from '../../src/i18n/announcements';
import { createTranslator } from '../../src/i18n/createTranslator';

import { START_TIME } from './manualTimer';
import { ANIMAL_LIST, ANIMAL_PAIRS, storeProReceipt } from './sampleData';
import { createTestDevice } from './testDevice';

export const MINUTE_MS = 60_000;

const POLL_INTERVAL_MS = 50;
const DEVICE_LOCALE = 'en-US';
const ANNOUNCEMENTS = createAnnouncements(createTranslator([DEVICE_LOCALE]));

function createQueries(database) {
  const selectColumn = async (query, column) => (await query.select(column).execute()).map((row) => row[column]);
  const attempts = database.selectFrom('attempt').innerJoin('pair', 'pair.id', 'pairId').orderBy('position');
  return {
    selectAttempts: () => attempts.select(['a', 'result', 'heard']).execute(),
    selectResults: () => selectColumn(attempts, 'result'),
    selectBoxes: () => selectColumn(database.selectFrom('pair').orderBy('position'), 'box'),
    selectSessionStates: () => selectColumn(database.selectFrom('session').orderBy('startedAt'), 'state'),
  };
}

/** The real launcher on real SQLite, with one list whose pairs are all due and in `box`. */
export async function createLauncherFixture(options = {}) {
  const { mode = 'ACTIVE', pairCount, pairs = ANIMAL_PAIRS.slice(0, pairCount), box = 3, isPro = true } = options;
  const device = options.device ?? (await createTestDevice());
  const database = await openDatabase(device.services.sqlConnection);
  const listId = await insertList(
    database,
    { draft: { ...ANIMAL_LIST, ...options.list }, pairs: pairs.map((pair) => ({ note: null, ...pair })) },
    START_TIME,
  );
  await database.updateTable('pair').set({ box }).execute();
  if (isPro) await storeProReceipt(database);
  if (options.settings) await updateSettings(database, options.settings);
  Object.assign(device.conditions, options.conditions);

  const store = createSessionStore(database, device.timer);
  const launcher = createSessionLauncher({
    ...device.services,
    store,
    announcements: ANNOUNCEMENTS,
    appName: 'Voice Flashcards',
    deviceLocale: DEVICE_LOCALE,
    random: options.random ?? (() => 0),
  });
  const request = { listId, mode, selection: { kind: 'scheduled', length: 10 }, allowsMissingVoice: false };

  return {
    ...device,
    ...createQueries(device.database),
    listId,
    store,
    launcher,
    requestSession: (overrides = {}) => launcher.startSession({ ...request, ...options.request, ...overrides }),
  };
}

/** Starts a session, and adds the learner's actions to `fixture`. */
export async function startFixtureSession(fixture) {
  const { launcher, timer, services } = fixture;

  async function advanceUntil(predicate) {
    await timer.advanceTime(0);
    for (let elapsedMs = 0; !predicate(); elapsedMs += POLL_INTERVAL_MS) {
      if (elapsedMs > MINUTE_MS) throw new Error(`predicate is still false after ${MINUTE_MS} ms: ${predicate}`);
      await timer.advanceTime(POLL_INTERVAL_MS);
    }
  }

  let startResult;
  fixture.requestSession().then((result) => (startResult = result));
  await advanceUntil(() => startResult);
  if (startResult.kind !== 'started') throw new Error(`session did not start: ${startResult.kind}`);
  const { engine, plan, snapshots } = launcher.findLiveSession(startResult.sessionId);
  const { getSnapshot } = snapshots;
  const waitForPhase = (kind) => advanceUntil(() => getSnapshot().phase.kind === kind);
  const emitTranscripts = fixture.emitTranscripts ?? services.speechRecognizer.simulateSpeech;

  return {
    ...fixture,
    engine,
    plan,
    getSnapshot,
    advanceUntil,
    waitForPhase,
    waitForState: (state) => advanceUntil(() => getSnapshot().state === state),
    emitTranscripts,

    /** Waits for the microphone, says one utterance with the alternatives `transcripts`, and waits for its effect. */
    async speakResponse(...transcripts) {
      await waitForPhase('listening');
      emitTranscripts(...transcripts);
      await advanceUntil(() => getSnapshot().phase.kind !== 'listening' || getSnapshot().state !== 'RUNNING');
    },

    async tapChoice(choice) {
      await waitForPhase('choosing');
      getSnapshot().phase.selectChoice(choice);
      await timer.advanceTime(0);
    },
  };
}

/** Resolves as the first item begins. */
export async function startSession(options = {}) {
  return startFixtureSession(await createLauncherFixture(options));
}
