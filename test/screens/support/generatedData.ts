import { text } from 'node:stream/consumers';

import { exportBackup } from '../../../src/database/backup';
import { insertList } from '../../../src/database/lists';
import { START_TIME } from '../../support/manualTimer';
import { ANIMAL_LIST } from '../../support/sampleData';

export const COLOURS_CSV = 'German,English\nrot,red\nblau,blue\ngelb,yellow\n';

/** Stores a list of the pairs "Wort 1" and "word 1" up to `pairCount`. Returns its id. */
export function insertNumberedList(database, pairCount) {
  const pairs = Array.from({ length: pairCount }, (_pair, index) => ({
    a: `Wort ${index + 1}`,
    b: `word ${index + 1}`,
    note: null,
  }));
  return insertList(database, { draft: { ...ANIMAL_LIST, name: 'Numbered' }, pairs }, START_TIME);
}

export const createBackupText = (database) => text(exportBackup(database, START_TIME));
