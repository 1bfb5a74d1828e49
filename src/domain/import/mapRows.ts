import * as v from 'valibot';

import { createPairKey, MAX_NOTE_LENGTH, pairDraftSchema, type PairDraft } from '../lists/pair';

import { containsCloze, expandCloze, isImageOcclusion } from './anki/cloze';
import { extractCellText } from './cellText';
import type { CellFormat, ColumnMapping, TableRow } from './importTable';

export type SkipReason = 'empty-a' | 'empty-b' | 'too-long-a' | 'too-long-b' | 'image-occlusion';

export interface MappedRows {
  pairs: PairDraft[];
  /** One entry per row. A cloze row is listed if any of its deletions is skipped. */
  skippedRows: { rowNumber: number; reason: SkipReason }[];
  /** Rows that are imported without their note, because it exceeds MAX_NOTE_LENGTH. */
  omittedNoteRowNumbers: number[];
  duplicateCount: number;
}

/** Returns the row's pairs before validation: one, or one per deletion number of a cloze note. */
function extractCandidates(
  { cells }: TableRow,
  mapping: ColumnMapping,
  cellFormat: CellFormat,
): PairDraft[] | SkipReason {
  const a = extractCellText(cells[mapping.columnA], cellFormat);
  const b = extractCellText(cells[mapping.columnB], cellFormat);
  const note = mapping.noteColumn === null ? '' : extractCellText(cells[mapping.noteColumn], cellFormat);
  if (cellFormat === 'verbatim') return [{ a, b, note }];

  // A cloze in another column is an example sentence, unless the row has no pair without it.
  const otherClozeText = a && b ? '' : extractCellText(cells.find(containsCloze), cellFormat);
  const clozeText = [a, b, otherClozeText].find(containsCloze);
  if (clozeText === undefined) return [{ a, b, note }];
  if (isImageOcclusion(clozeText)) return 'image-occlusion';
  // The other field of a cloze note is extra text, not the answer.
  const extraText = [a, b, note].find((text) => text !== '' && !containsCloze(text)) ?? '';
  return expandCloze(clozeText)?.map((sides) => ({ ...sides, note: extraText })) ?? 'too-long-a';
}

function getSkipReason(issue: v.InferIssue<typeof pairDraftSchema>): SkipReason {
  const side = v.getDotPath(issue) === 'a' ? 'a' : 'b';
  return issue.type === 'max_length' ? `too-long-${side}` : `empty-${side}`;
}

/** Maps, validates, skips and merges the rows of any format. A merged pair keeps its first note. */
export function mapRows(dataRows: TableRow[], mapping: ColumnMapping, cellFormat: CellFormat): MappedRows {
  const pairByKey = new Map<string, PairDraft>();
  const skipReasonByRowNumber = new Map<number, SkipReason>();
  const omittedNoteRowNumbers = new Set<number>();
  let duplicateCount = 0;

  function addCandidate(candidate: PairDraft, rowNumber: number): void {
    const isNoteTooLong = (candidate.note ?? '').length > MAX_NOTE_LENGTH;
    const result = v.safeParse(pairDraftSchema, isNoteTooLong ? { ...candidate, note: null } : candidate);
    if (!result.success) {
      skipReasonByRowNumber.set(rowNumber, getSkipReason(result.issues[0]));
      return;
    }
    if (isNoteTooLong) omittedNoteRowNumbers.add(rowNumber);
    const pair = result.output;
    const key = createPairKey(pair);
    const existingPair = pairByKey.get(key);
    if (existingPair) {
      existingPair.note ??= pair.note;
      duplicateCount += 1;
    } else {
      pairByKey.set(key, pair);
    }
  }

  for (const row of dataRows) {
    const candidates = extractCandidates(row, mapping, cellFormat);
    if (typeof candidates === 'string') skipReasonByRowNumber.set(row.rowNumber, candidates);
    else for (const candidate of candidates) addCandidate(candidate, row.rowNumber);
  }

  return {
    pairs: [...pairByKey.values()],
    skippedRows: [...skipReasonByRowNumber].map(([rowNumber, reason]) => ({ rowNumber, reason })),
    omittedNoteRowNumbers: [...omittedNoteRowNumbers],
    duplicateCount,
  };
}
