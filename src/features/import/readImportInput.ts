import { parseBackup, type Backup } from '../../domain/backup/backupFile';
import type { DeserializeDatabase, OpenFileResult } from '../../domain/files/fileService';
import type { ImportError } from '../../domain/import/importError';
import { readImportSource, type ImportSource } from '../../domain/import/importSource';

export type ImportFailure = ImportError | { kind: 'unreadable' };

export type ImportInput = { kind: 'source'; source: ImportSource } | { kind: 'backup'; backup: Backup } | ImportFailure;

export async function readImportInput(
  openResult: OpenFileResult,
  deserializeDatabase: DeserializeDatabase,
): Promise<ImportInput> {
  if (openResult.kind !== 'file') return openResult;
  const result = await readImportSource(openResult.file, { deserializeDatabase });
  return result.kind === 'backup' ? parseBackup(openResult.file.bytes) : result;
}
