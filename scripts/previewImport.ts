// Prints, as JSON, what the Import screen would preview for a file.
import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';

import { createMemoryFile } from '../dev/fakes/memoryFile';
import type { ImportError } from '../src/domain/import/importError';
import { buildImportPreview, type ImportOptions } from '../src/domain/import/importPreview';
import { readImportSource } from '../src/domain/import/importSource';
import { openSqlJsConnection } from '../test/support/sqlJsConnection';

const USAGE = 'Usage: npm run -s import:preview -- FILE [--columns=A,B[,NOTE]] [--delimiter=TEXT]';
const COLUMN_LIST_PATTERN = /^\d+,\d+(,\d+)?$/;

function parseCommandLine(): { filePath: string; overrides: Partial<ImportOptions> } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { columns: { type: 'string' }, delimiter: { type: 'string' } },
  });
  const [filePath] = positionals;
  if (!filePath || (values.columns !== undefined && !COLUMN_LIST_PATTERN.test(values.columns))) throw new Error(USAGE);
  const [columnA, columnB, noteColumn] = values.columns?.split(',').map(Number) ?? [];
  return { filePath, overrides: { columnA, columnB, noteColumn, delimiter: values.delimiter } };
}

function printError({ kind, ...details }: ImportError): void {
  console.log(JSON.stringify({ error: kind, ...details }));
  process.exitCode = 1;
}

async function printPreview(): Promise<void> {
  const { filePath, overrides } = parseCommandLine();
  const file = createMemoryFile(await readFile(filePath), basename(filePath));
  const result = await readImportSource(file, { deserializeDatabase: openSqlJsConnection });
  if (result.kind !== 'source') return printError(result);

  const preview = buildImportPreview(result.source, overrides);
  if (preview.error) return printError(preview.error);
  const pairs = preview.pairs.map(({ a, b, note }) => ({ a, b, note: note ?? undefined }));
  const output = { pairs, skippedCount: preview.skippedRows.length, duplicateCount: preview.duplicateCount };
  console.log(JSON.stringify(output, null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
