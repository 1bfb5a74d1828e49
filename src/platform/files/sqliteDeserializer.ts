import type * as SQLite from 'expo-sqlite';

import type { DeserializeDatabase } from '../../domain/files/fileService';

export function createSqliteDeserializer(sqlite: Pick<typeof SQLite, 'deserializeDatabaseAsync'>): DeserializeDatabase {
  // expo-sqlite shares connections by path and options, and every deserialized database has the path ":memory:".
  return (bytes) => sqlite.deserializeDatabaseAsync(bytes, { useNewConnection: true });
}
