import { createMemoryFile } from '../../../dev/fakes/memoryFile';
import { openSqlJsConnection } from '../../../test/support/sqlJsConnection';
import { BACKUP_SIGNATURE } from '../../domain/backup/backupFile';

import { readImportInput } from './readImportInput';

test.each([
  ['a list', 'Puls,pulse'],
  ['an unsupported file', '%PDF-1.7'],
  ['a damaged backup', BACKUP_SIGNATURE],
])('%s is released after it is read', async (_description, text) => {
  const file = { ...createMemoryFile(new TextEncoder().encode(text)), release: jest.fn() };

  await readImportInput({ kind: 'file', file }, openSqlJsConnection);

  expect(file.release).toHaveBeenCalledTimes(1);
});
