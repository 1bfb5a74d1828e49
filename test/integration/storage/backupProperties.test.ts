import * as fc from 'fast-check';

import { createMemoryFile } from '../../../dev/fakes/memoryFile';
import { recordAttempt } from '../../../src/database/attempts';
import { insertList, updateList } from '../../../src/database/lists';
import { addPairs, updatePair } from '../../../src/database/pairMutations';
import { getListPairs } from '../../../src/database/pairQueries';
import { saveSessionState } from '../../../src/database/sessions';
import { BACKUP_SIGNATURE } from '../../../src/domain/backup/backupFile';
import { LANGUAGE_CODES } from '../../../src/domain/languages/languages';
import { DIRECTIONS } from '../../../src/domain/lists/list';
import { readImportInput } from '../../../src/features/import/readImportInput';
import { START_TIME } from '../../support/manualTimer';
import { ANIMAL_LIST, insertActiveSession, insertAnimalList, selectPair } from '../../support/sampleData';
import { openSqlJsConnection } from '../../support/sqlJsConnection';
import {
  createTestDatabase,
  dumpDatabase,
  exportBackupFile,
  insertPractisedList,
  restoreBackupFile,
} from '../../support/testDatabase';

const SEED = 20_270_310;

// prettier-ignore
const fragment = fc.constantFrom(
  'Übergabe', 'نبض', 'דופק', '脈拍', '맥박', 'ชีพจร', 'नाड़ी', 'പൾസ്', '👩‍⚕️', 'e\u0301',
  '\n', '\r\n', '\t', '"', "'", '\\', '\\u0041', '[1]', 'null', '1e3', '\u0001', '\u2028', '\ufeff', '\uffff',
);
const anyCharacter = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((value) => value !== '\0');
const text = fc
  .string({ unit: fc.oneof(anyCharacter, fragment), minLength: 1, maxLength: 8 })
  .map((value) => value.trim())
  .filter(Boolean);
const language = fc.constantFrom(null, ...LANGUAGE_CODES);
const practisedList = fc.record({
  draft: fc.record({ name: text, langA: language, langB: language, direction: fc.constantFrom(...DIRECTIONS) }),
  pairs: fc.array(fc.record({ a: text, b: text, note: fc.option(text) }), { maxLength: 6 }),
  response: fc.record({ heard: fc.option(text), result: fc.constantFrom('CORRECT', 'WRONG', 'SKIPPED') }),
});

async function storePractisedList(database, { draft, pairs, response }) {
  const listId = await insertList(database, { draft, pairs }, START_TIME);
  const sessionId = await insertActiveSession(database, listId);
  for (const pair of await getListPairs(database, listId)) {
    await recordAttempt(database, { sessionId, pairId: pair.id, answerSide: 'a', ...response }, START_TIME);
  }
  await saveSessionState(database, sessionId, 'DONE', START_TIME);
  return listId;
}

async function copyThroughBackup(database) {
  const copy = await createTestDatabase();
  await restoreBackupFile(copy, await exportBackupFile(database));
  return copy;
}

async function dumpContent(database) {
  const { list, pair, session, attempt } = await dumpDatabase(database);
  return { list, pair, session, attempt };
}

test('a round trip keeps every row', async () => {
  const property = fc.asyncProperty(fc.array(practisedList, { maxLength: 3 }), async (lists) => {
    const database = await createTestDatabase();
    for (const list of lists) await storePractisedList(database, list);

    expect(await dumpContent(await copyThroughBackup(database))).toEqual(await dumpContent(database));
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

test('a round trip returns the text that the user wrote, in any script', async () => {
  const property = fc.asyncProperty(practisedList, async (list) => {
    const database = await createTestDatabase();
    const listId = await storePractisedList(database, list);

    expect(await getListPairs(await copyThroughBackup(database), listId)).toMatchObject(list.pairs);
  });

  await fc.assert(property, { seed: SEED, numRuns: 60 });
});

describe.each([
  ['a leading NUL', '\0Hund'],
  ['80 lone surrogates', '\ud800'.repeat(80)],
])('a text with %s', (_description, value) => {
  const pair = { a: value, b: value, note: value };
  const newList = { draft: { ...ANIMAL_LIST, name: value }, pairs: [pair] };

  test.each([
    ['insertList', (database) => insertList(database, newList, START_TIME)],
    ['updateList', (database, { listId }) => updateList(database, listId, { name: value }, START_TIME)],
    ['addPairs', (database, { listId }) => addPairs(database, listId, [pair], START_TIME)],
    ['updatePair', (database, { id }) => updatePair(database, id, pair, START_TIME)],
  ])('that %s stored leaves the backup restorable', async (_name, storeText) => {
    const database = await createTestDatabase();
    await insertAnimalList(database);
    await storeText(database, await selectPair(database, 'Hund'));

    expect(await dumpContent(await copyThroughBackup(database))).toEqual(await dumpContent(database));
  });
});

describe('a damaged backup', () => {
  let database;
  let file;

  beforeAll(async () => {
    database = await createTestDatabase();
    await insertPractisedList(database);
    file = await exportBackupFile(database);
  });

  const createOffsets = (min) => fc.noBias(fc.integer({ min, max: file.length - 1 }));
  const createTruncatedFiles = (minOffset) => createOffsets(minOffset).map((offset) => file.slice(0, offset));
  const createChangedFiles = (minOffset) =>
    fc
      .tuple(createOffsets(minOffset), fc.integer({ min: 0, max: 7 }))
      .map(([offset, bitIndex]) => file.with(offset, file[offset] ^ (1 << bitIndex)));

  describe.each([
    ['that is truncated', createTruncatedFiles],
    ['with one changed bit', createChangedFiles],
  ])('%s', (_description, createDamagedFiles) => {
    test('gives an error when it is opened', async () => {
      const property = fc.asyncProperty(createDamagedFiles(BACKUP_SIGNATURE.length), async (bytes) => {
        const input = await readImportInput({ kind: 'file', file: createMemoryFile(bytes) }, openSqlJsConnection);

        expect(['corrupt', 'newer-version']).toContain(input.kind);
      });

      await fc.assert(property, { seed: SEED, numRuns: 500 });
    });

    test('writes nothing', async () => {
      const emptyDatabase = await createTestDatabase();
      const property = fc.asyncProperty(createDamagedFiles(0), async (bytes) => {
        await Promise.allSettled([restoreBackupFile(emptyDatabase, bytes)]);

        expect(await dumpContent(emptyDatabase)).toEqual({ list: [], pair: [], session: [], attempt: [] });
      });

      await fc.assert(property, { seed: SEED, numRuns: 200 });
    });
  });
});
