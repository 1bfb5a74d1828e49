import { sql } from 'kysely';

import type { Database, Schema } from './schema';

/**
 * Inserts `rowsJson`, a JSON array of rows whose values are in the order of `columns`.
 * One JSON parameter has no variable limit and is many times faster on Hermes than a parameter for each value.
 */
export async function insertJsonRows(
  database: Database,
  table: keyof Schema,
  columns: readonly string[],
  rowsJson: string,
): Promise<void> {
  const columnNames = sql.join(columns.map((column) => sql.id(column)));
  const values = sql.join(columns.map((_column, index) => sql`value ->> ${sql.lit(index)}`));
  await sql`INSERT INTO ${sql.table(table)} (${columnNames}) SELECT ${values} FROM json_each(${rowsJson})`.execute(
    database,
  );
}
