import { isDeepStrictEqual } from 'node:util';

import { openSqlJsConnection } from './sqlJsConnection';

/** Runs `operation` until it ends or has executed `statementCount` statements. No error handler of it runs. */
function runUntilKilled(sqlConnection, statementCount, operation) {
  return new Promise((resolve, reject) => {
    let executedCount = 0;
    function getAllAsync(source, parameters) {
      if (executedCount === statementCount) return new Promise(() => resolve('killed'));
      executedCount += 1;
      return sqlConnection.getAllAsync(source, parameters);
    }
    operation({ getAllAsync }).then(() => resolve('completed'), reject);
  });
}

/** After a kill, SQLite discards the open transaction. sql.js exports no file while there is one. */
async function discardOpenTransaction(sqlConnection) {
  // The savepoint opens a transaction if there is none, so that ROLLBACK cannot fail.
  await sqlConnection.getAllAsync('SAVEPOINT killed');
  await sqlConnection.getAllAsync('ROLLBACK');
}

/**
 * Runs `operation` on a copy of `databaseFile` once for each of its statements, and kills it before that statement.
 * A last run completes. Returns, in order, the distinct values that `readState` finds in the files that remain.
 */
export async function listStatesAfterKills(databaseFile, operation, readState) {
  const states = [];
  for (let statementCount = 0; ; statementCount += 1) {
    const sqlConnection = await openSqlJsConnection(databaseFile.slice());
    const outcome = await runUntilKilled(sqlConnection, statementCount, operation);
    if (outcome === 'killed') await discardOpenTransaction(sqlConnection);
    const state = await readState(await openSqlJsConnection(sqlConnection.exportFile()));
    if (!isDeepStrictEqual(state, states.at(-1))) states.push(state);
    if (outcome === 'completed') return states;
  }
}
