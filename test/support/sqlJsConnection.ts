import initSqlJs from 'sql.js';

import type { SqlValue } from '../../src/database/openDatabase';

/** Opens real SQLite, compiled to WebAssembly, in memory. It has the methods of expo-sqlite that the app calls. */
export async function openSqlJsConnection(fileBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);
  return {
    async getAllAsync<Row>(source: string, parameters: SqlValue[] = []): Promise<Row[]> {
      const statement = database.prepare(source, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    closeAsync: async () => database.close(),
    /** Returns the database file. sql.js reopens the connection for this, which rolls back an open transaction. */
    exportFile: () => database.export(),
  };
}
