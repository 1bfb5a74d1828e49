import { sql } from 'kysely';
import type { Migration } from 'kysely/migration';

/** Applied in the order of their names. Add a migration for each change; never edit a released one. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001_create_purchase': {
    async up(database) {
      await database.schema
        .createTable('purchase')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('payment_id', 'text', (column) => column.notNull().unique())
        .addColumn('status', 'text', (column) => column.notNull())
        .addColumn('created_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
        .addColumn('updated_at', 'timestamptz', (column) => column.notNull().defaultTo(sql`now()`))
        .execute();
    },
  },
};
