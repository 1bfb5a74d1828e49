import type { LanguageCode } from '../../languages/languages';
import { MAX_NOTE_LENGTH } from '../../lists/pair';
import { containsCloze } from '../anki/cloze';
import { extractCellText } from '../cellText';
import { MAX_COLUMN_COUNT, type CellFormat, type TableRow } from '../importTable';
import { calculateFraction } from '../statistics';

import { findArticleLanguage } from './articles';
import { inferColumnRole } from './columnContent';
import { parseColumnName } from './columnNames';
import { isSideRole, type ColumnRole } from './columnVocabulary';

const SAMPLE_RUN_COUNT = 5;
const SAMPLE_RUN_LENGTH = 20;
const MIN_COLUMN_COUNT = 2;

export interface ColumnProfile {
  index: number;
  name: string | null;
  /** From the name, or else from the content. Null is ordinary text. */
  role: ColumnRole | null;
  /** The language in the name, or that of a column of articles. */
  language: LanguageCode | null;
  /** The non-empty values of the sampled rows, cut to MAX_NOTE_LENGTH. */
  values: string[];
  isMostlyEmpty: boolean;
  isMostlyCloze: boolean;
}

/** Takes runs of consecutive rows, which show a counter, from all parts of the table. */
function sampleRows(rows: TableRow[]): TableRow[] {
  const runInterval = Math.max(SAMPLE_RUN_LENGTH, Math.ceil(rows.length / SAMPLE_RUN_COUNT));
  return rows.filter((_, rowIndex) => rowIndex % runInterval < SAMPLE_RUN_LENGTH);
}

/** Leaves out the unnamed, empty columns with which a spreadsheet pads its rows. */
function countColumns(rows: TableRow[], columnNames: string[]): number {
  let columnCount = Math.max(MIN_COLUMN_COUNT, columnNames.findLastIndex(Boolean) + 1);
  for (const { cells } of rows) {
    if (cells.length > columnCount) columnCount = Math.max(columnCount, cells.findLastIndex(Boolean) + 1);
  }
  return Math.min(columnCount, MAX_COLUMN_COUNT);
}

function classifyColumn(name: string, values: string[], headwords: string[]): Pick<ColumnProfile, 'role' | 'language'> {
  const { role, language } = parseColumnName(name);
  // Under the name "Answer", articles are the answers of a grammar exercise.
  const articleLanguage = isSideRole(role) ? null : findArticleLanguage(values);
  if (articleLanguage) return { role: 'article', language: articleLanguage };
  return { role: role ?? inferColumnRole(values, headwords), language };
}

/** Describes each column of `dataRows`. There are always at least two. */
export function profileColumns(dataRows: TableRow[], columnNames: string[], cellFormat: CellFormat): ColumnProfile[] {
  const sampledRows = sampleRows(dataRows);
  const columnCount = countColumns(dataRows, columnNames);
  const profiles: ColumnProfile[] = [];
  let headwords: string[] = [];
  for (let index = 0; index < columnCount; index += 1) {
    const texts = sampledRows.map((row) => extractCellText(row.cells[index], cellFormat));
    const values = texts.map((text) => text.slice(0, MAX_NOTE_LENGTH));
    const name = extractCellText(columnNames[index], cellFormat);
    const { role, language } = classifyColumn(name, values, headwords);
    const isMostlyEmpty = calculateFraction(values, Boolean) < 0.5;
    const isMostlyCloze = calculateFraction(texts, containsCloze) > 0.5;
    profiles.push({
      index,
      name: name || null,
      role,
      language,
      values: values.filter(Boolean),
      isMostlyEmpty,
      isMostlyCloze,
    });
    if (headwords.length === 0 && role !== 'metadata' && role !== 'article' && !isMostlyEmpty) headwords = values;
  }
  return profiles;
}
