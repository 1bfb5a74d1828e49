import { openSqlJsConnection } from '../../test/support/sqlJsConnection';

import { createSqliteServices } from './createSqliteServices';

test('the connection waits 10 s for a locked database', async () => {
  const { sqlConnection } = await createSqliteServices({ openDatabaseAsync: () => openSqlJsConnection() });

  expect(await sqlConnection.getAllAsync('PRAGMA busy_timeout', [])).toEqual([{ timeout: 10_000 }]);
});

test('voice-flashcards.db is opened with the given options', async () => {
  const openDatabaseAsync = jest.fn(() => openSqlJsConnection());

  await createSqliteServices({ openDatabaseAsync }, { useNewConnection: true });

  expect(openDatabaseAsync).toHaveBeenCalledWith('voice-flashcards.db', { useNewConnection: true });
});
