import { canBeRomanization } from './columns/columnContent';
import type { ColumnProfile } from './columns/profileColumns';
import type { ColumnMapping, ImportTable } from './importTable';

/** A reading of the source that is as likely as the suggested one. */
export type Ambiguity =
  | { kind: 'delimiter'; alternativeDelimiter: string }
  /** Side B may be a romanization of side A, and the note its translation. */
  | { kind: 'romanization' };

function isUnnamedLatinText(column: ColumnProfile | undefined, headwords: string[]): boolean {
  return column?.name === null && column.role === null && canBeRomanization(column.values, headwords);
}

export function findAmbiguity(table: ImportTable, columns: ColumnProfile[], mapping: ColumnMapping): Ambiguity | null {
  const { alternativeDelimiter } = table;
  if (alternativeDelimiter) return { kind: 'delimiter', alternativeDelimiter };
  if (table.mapping || mapping.noteColumn === null) return null;
  const headwords = columns[mapping.columnA]?.values ?? [];
  const candidates = [columns[mapping.columnB], columns[mapping.noteColumn]];
  return candidates.every((column) => isUnnamedLatinText(column, headwords)) ? { kind: 'romanization' } : null;
}
