import * as v from 'valibot';

import { settingsSchema, type Settings } from '../domain/settings/settings';

import type { Database } from './schema';

/** A setting without a row has its default value. */
export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.selectFrom('setting').selectAll().execute();
  return v.parse(settingsSchema, Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])));
}

export async function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  v.assert(settingsSchema, changes);
  const rows = Object.entries(changes).map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  await database.replaceInto('setting').values(rows).execute();
}
