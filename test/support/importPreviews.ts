import { createMemoryFile } from '../../dev/fakes/memoryFile';
import { buildImportPreview, type ImportOptions, type ImportPreview } from '../../src/domain/import/importPreview';
import { readImportSource, readPastedSource, type ReadSourceResult } from '../../src/domain/import/importSource';

import { openSqlJsConnection } from './sqlJsConnection';

export function readFileSource(
  content: Uint8Array | string,
  fileName: string | null = null,
): Promise<ReadSourceResult> {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return readImportSource(createMemoryFile(bytes, fileName), { deserializeDatabase: openSqlJsConnection });
}

export function previewResult(result: ReadSourceResult, overrides?: Partial<ImportOptions>): ImportPreview {
  if (result.kind !== 'source') throw new Error(`expected a source, got ${JSON.stringify(result)}`);
  return buildImportPreview(result.source, overrides);
}

export function previewText(text: string, overrides?: Partial<ImportOptions>): ImportPreview {
  return previewResult(readPastedSource(text), overrides);
}

export async function previewFile(
  content: Uint8Array | string,
  overrides?: Partial<ImportOptions>,
): Promise<ImportPreview> {
  return previewResult(await readFileSource(content), overrides);
}

export function getSides({ pairs }: ImportPreview): string[][] {
  return pairs.map(({ a, b }) => [a, b]);
}
