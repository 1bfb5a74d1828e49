import type { ColumnMapping } from '../importTable';
import { parseColumnName } from './columnNames';
import type { ColumnProfile } from './profileColumns';

const LETTER_PATTERN = /\p{L}/u;

function isNamedSide({ role }: ColumnProfile): boolean {
  return role === 'front' || role === 'back' || role === 'language';
}

/** Returns how unlikely the column is to be a side, from 0. */
function rankColumn(column: ColumnProfile): number {
  if (column.role === 'metadata' && parseColumnName(column.name ?? '').role === 'metadata') return 5;
  if (isNamedSide(column)) return column.isMostlyEmpty ? 2 : 0;
  if (column.values.length === 0) return 4;
  if (column.isMostlyEmpty || column.role === 'metadata') return 3;
  return column.role === null ? 1 : 2;
}

function suggestSides(columns: ColumnProfile[]): [number, number] {
  const filledColumns = columns.filter((column) => column.values.length > 0 || isNamedSide(column));
  const candidates =
    filledColumns.length === 2 && !columns.some((column) => column.isMostlyCloze) ? filledColumns : [...columns];
  const [first, ...others] = candidates.sort(
    (left, right) => rankColumn(left) - rankColumn(right) || left.index - right.index,
  );
  // "Simplified" and "Traditional" are both fronts, so neither is the answer to the other.
  const isSameSide = (column: ColumnProfile) =>
    isNamedSide(column) && column.role === first?.role && column.language === first.language;
  const second = others.find((column) => !isSameSide(column) && rankColumn(column) <= 2) ?? others[0];
  if (!first || !second) return [0, 1];
  const [left, right] = first.index < second.index ? [first, second] : [second, first];
  return left.role === 'back' && right.role === 'front' ? [right.index, left.index] : [left.index, right.index];
}

/** A column that the header names as the note is taken even if few rows have one. Any other must be mostly filled. */
function suggestNoteColumn(columns: ColumnProfile[], columnA: number, columnB: number): number | null {
  const otherColumns = columns.filter(({ index }) => index !== columnA && index !== columnB);
  const isSupportingText = (column: ColumnProfile) =>
    column.role !== 'metadata' &&
    !isNamedSide(column) &&
    !column.isMostlyEmpty &&
    !column.isMostlyCloze &&
    column.values.some((value) => LETTER_PATTERN.test(value));
  return (otherColumns.find(({ role }) => role === 'note') ?? otherColumns.find(isSupportingText))?.index ?? null;
}

export function suggestMapping(columns: ColumnProfile[]): ColumnMapping {
  const [columnA, columnB] = suggestSides(columns);
  return { columnA, columnB, noteColumn: suggestNoteColumn(columns, columnA, columnB) };
}
