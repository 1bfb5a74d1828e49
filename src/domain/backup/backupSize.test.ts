import { findFileSizeError } from '../files/fileSizeLimit';

import { limitBackupSize, MAX_BACKUP_ROW_BYTES } from './backupSize';

const PAIR_CHUNK = { table: 'pair', byteCount: 40_000_000 };
const OLD_ATTEMPT_CHUNK = { table: 'attempt', byteCount: 100_000_000 };
const NEW_ATTEMPT_CHUNK = { table: 'attempt', byteCount: 1 };

test('a backup at the limit keeps every chunk', () => {
  expect(limitBackupSize([PAIR_CHUNK, OLD_ATTEMPT_CHUNK])).toEqual([PAIR_CHUNK, OLD_ATTEMPT_CHUNK]);
});

test('a backup above the limit leaves out its oldest attempts', () => {
  expect(limitBackupSize([PAIR_CHUNK, OLD_ATTEMPT_CHUNK, NEW_ATTEMPT_CHUNK])).toEqual([PAIR_CHUNK, NEW_ATTEMPT_CHUNK]);
});

test('pairs above the limit fail the export', () => {
  expect(() => limitBackupSize([{ table: 'pair', byteCount: 140_000_001 }])).toThrow(RangeError);
});

test('the app reads a backup at the limit with a header of 10 MB', () => {
  expect(findFileSizeError(MAX_BACKUP_ROW_BYTES + 10_000_000, null)).toBeNull();
});
