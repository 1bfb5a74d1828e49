// The child process of memoryCap.test.ts. It imports the file that its argument names, and prints the outcome.
import { readFileSync } from 'node:fs';

import { createMemoryFile } from '../../../dev/fakes/memoryFile';
import { restoreBackup } from '../../../src/database/backup';
import { openDatabase } from '../../../src/database/openDatabase';
import { buildImportPreview } from '../../../src/domain/import/importPreview';
import { readImportInput } from '../../../src/features/import/readImportInput';
import { openSqlJsConnection } from '../../support/sqlJsConnection';

async function getImportOutcome(bytes) {
  const input = await readImportInput({ kind: 'file', file: createMemoryFile(bytes) }, openSqlJsConnection);
  if (input.kind === 'source') return buildImportPreview(input.source).error?.kind ?? 'preview';
  if (input.kind !== 'backup') return input.kind;
  return restoreBackup(await openDatabase(await openSqlJsConnection()), input.backup).then(
    () => 'restored',
    () => 'restore-failed',
  );
}

getImportOutcome(readFileSync(process.argv[2])).then((outcome) => process.stdout.write(outcome));
