import type { ColumnMapping } from '../importTable';

import { parseColumnName } from './columnNames';
import { isSideRole } from './columnVocabulary';
import type { ColumnProfile } from './profileColumns';

const LETTER_PATTERN = /\p{L}/u;

/** From the best candidate for a side to the worst. */
const RANK = { namedSide: 0, text: 1, supportingText: 2, sparseOrRepetitive: 3, empty: 4, namedMetadata: 5 };

function rankColumn(column: ColumnProfile, columns: ColumnProfile[]): number {
  const { index, name, role, values, isMostlyEmpty } = column;
  if (role === 'metadata' && parseColumnName(name ?? '').role === 'metadata') return RANK.namedMetadata;
  // "Source" is a side before "Target", and a citation in the last column.
  const isUnpairedFront =
    role === 'front' && !columns.slice(index).some((other) => other.role === 'back' || other.role === 'language');
  if (isSideRole(role) && !isUnpairedFront) return isMostlyEmpty ? RANK.supportingText : RANK.namedSide;
  if (values.length === 0) return RANK.empty;
  if (isMostlyEmpty || role === 'metadata' || role === 'article') return RANK.sparseOrRepetitive;
  return role === null || isUnpairedFront || index === 0 ? RANK.text : RANK.supportingText;
}

/** "Simplified" and "Traditional" are both fronts, so neither is the answer to the other. */
function isSameSide(column: ColumnProfile, other: ColumnProfile): boolean {
  return isSideRole(column.role) && column.role === other.role && column.language === other.language;
}

function suggestSides(columns: ColumnProfile[]): [number, number] {
  const [best, ...others] = columns
    .map((column) => ({ ...column, rank: rankColumn(column, columns) }))
    .sort((left, right) => left.rank - right.rank || left.index - right.index);
  if (!best) return [0, 1];
  // The field after a cloze text is its extra text, even if no note has any.
  if (best.isMostlyCloze && best.index + 1 < columns.length) return [best.index, best.index + 1];
  const second = others.find((other) => !isSameSide(best, other) && other.rank <= RANK.text) ?? others[0] ?? best;
  const [left, right] = best.index < second.index ? [best, second] : [second, best];
  return left.role === 'back' && right.role === 'front' ? [right.index, left.index] : [left.index, right.index];
}

/** A column that the header names as the note is taken even if few rows have one. Any other must be mostly filled. */
function suggestNoteColumn(columns: ColumnProfile[], columnA: number, columnB: number): number | null {
  const otherColumns = columns.filter(({ index }) => ![columnA, columnB].includes(index));
  const isSupportingText = (column: ColumnProfile) =>
    column.role !== 'metadata' &&
    !isSideRole(column.role) &&
    !column.isMostlyEmpty &&
    !column.isMostlyCloze &&
    column.values.some((value) => LETTER_PATTERN.test(value));
  return (otherColumns.find(({ role }) => role === 'note') ?? otherColumns.find(isSupportingText))?.index ?? null;
}

export function suggestMapping(columns: ColumnProfile[]): ColumnMapping {
  const [columnA, columnB] = suggestSides(columns);
  return { columnA, columnB, noteColumn: suggestNoteColumn(columns, columnA, columnB) };
}
