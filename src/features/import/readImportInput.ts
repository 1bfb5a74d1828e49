import { isBackupFile, parseBackup, type Backup } from '../../domain/backup/backupFile';
import type { DeserializeDatabase, OpenFileResult } from '../../domain/files/fileService';
import type { ImportError } from '../../domain/import/importError';
import { readImportSource, type ImportSource } from '../../domain/import/importSource';

export type ImportFailure = ImportError | { kind: 'unreadable' };

export type ImportInput = { kind: 'source'; source: ImportSource } | { kind: 'backup'; backup: Backup } | ImportFailure;

/** Releases the file, unless it is a backup, which is read again when it is restored. */
export async function readImportInput(
  openResult: OpenFileResult,
  deserializeDatabase: DeserializeDatabase,
): Promise<ImportInput> {
  if (openResult.kind !== 'file') return openResult;
  const { file } = openResult;
  const isBackup = await isBackupFile(file);
  const input = isBackup ? await parseBackup(file) : await readImportSource(file, { deserializeDatabase });
  if (input.kind !== 'backup') file.release();
  return input;
}
