import initSqlJs from 'sql.js';

import type { DeserializedDatabase } from '../../src/domain/files/fileService';

/** A `DeserializeDatabase` for Node, on SQLite compiled to WebAssembly. */
export async function deserializeWithSqlJs(bytes: Uint8Array): Promise<DeserializedDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);
  return {
    async getAllAsync<Row>(source: string) {
      const statement = database.prepare(source);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    closeAsync: async () => database.close(),
  };
}
