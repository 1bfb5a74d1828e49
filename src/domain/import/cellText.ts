import { convertHtmlToText } from './anki/html';
import type { CellFormat } from './importTable';

/** The file name may contain one pair of brackets. */
const SOUND_TAG_PATTERN = /\[sound:[^[\]]*(?:\[[^[\]]*\][^[\]]*)?\]|\[\/?anki:tts[^[\]]*\]/g;
const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;

/** Returns the text that a cell shows. A missing cell is empty. */
export function extractCellText(cell: string | undefined, cellFormat: CellFormat): string {
  if (!cell) return '';
  if (cellFormat === 'verbatim') return cell.trim();
  const text = cellFormat === 'html' ? convertHtmlToText(cell) : cell;
  const textWithoutSounds = text.includes('[') ? text.replace(SOUND_TAG_PATTERN, '') : text;
  return textWithoutSounds.replace(IRREGULAR_WHITESPACE_PATTERN, ' ').trim();
}
