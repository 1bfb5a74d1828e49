import { sql } from 'kysely';

import { createMemoryFile } from '../../../dev/fakes/memoryFile';
import { restoreBackup } from '../../../src/database/backup';
import { readImportInput } from '../../../src/features/import/readImportInput';
import { openSqlJsConnection } from '../../support/sqlJsConnection';
import { createTestDatabase, exportBackupFile, insertPractisedList } from '../../support/testDatabase';

/** JSON takes six bytes for a control character, so each copy adds over 2 kB to a backup. */
function insertAttemptCopies(database, attemptId, copyCount) {
  const copiedColumns = sql`sessionId, pairId, answerSide, result, at, previousBox, previousDueAt, previousResult`;
  return sql`
    WITH RECURSIVE copy (copyNumber) AS (SELECT 1 UNION ALL SELECT copyNumber + 1 FROM copy LIMIT ${copyCount})
    INSERT INTO attempt (id, heard, ${copiedColumns})
    SELECT copyNumber, ${'\u0001'.repeat(400)}, ${copiedColumns} FROM copy, attempt WHERE id = ${attemptId}
  `.execute(database);
}

test('a backup above the 150 MB limit of other files restores every attempt', async () => {
  const database = await createTestDatabase();
  const { wrongAttemptId } = await insertPractisedList(database);
  await insertAttemptCopies(database, wrongAttemptId, 60_000);
  const file = createMemoryFile(await exportBackupFile(database));
  const newDatabase = await createTestDatabase();

  const { backup } = await readImportInput({ kind: 'file', file }, openSqlJsConnection);
  await restoreBackup(newDatabase, backup);

  expect(file.byteCount).toBeGreaterThan(150_000_000);
  expect(await newDatabase.selectFrom('attempt').select('id').execute()).toHaveLength(60_002);
});
