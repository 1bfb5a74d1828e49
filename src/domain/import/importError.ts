import type { FileSizeError } from '../files/fileSizeLimit';
import { MAX_LIST_PAIR_COUNT } from '../lists/list';

/** A share file of 5,000 pairs at full length takes 10.5 MB in a three-byte script. */
export const MAX_TEXT_BYTES = 20_000_000;
/** An Anki collection takes about 3 kB per note. */
export const MAX_COLLECTION_BYTES = 100_000_000;

export interface TooManyRowsError {
  kind: 'too-many-rows';
  /** Data rows before skipping and merging, or the pairs that cloze notes expand to. */
  rowCount: number;
  maxRowCount: number;
}

export type ImportError =
  | FileSizeError
  | TooManyRowsError
  /** The collection inside an Anki package. */
  | { kind: 'decompressed-too-large'; maxByteCount: number }
  | { kind: 'unsupported-encoding' }
  | { kind: 'no-pairs' }
  /** A damaged share file or archive. */
  | { kind: 'corrupt' }
  /** A share file from a later release. */
  | { kind: 'newer-version'; version: number }
  | { kind: 'spreadsheet-workbook'; appName: 'Excel' | 'Numbers' | 'LibreOffice' }
  | { kind: 'other-app-archive'; appName: 'Mochi' | 'Mnemosyne' }
  /** A PDF, a picture, or XML, JSON or a ZIP archive of an unknown kind. */
  | { kind: 'unsupported-format' };

export function createTooManyRowsError(rowCount: number): TooManyRowsError {
  return { kind: 'too-many-rows', rowCount, maxRowCount: MAX_LIST_PAIR_COUNT };
}
