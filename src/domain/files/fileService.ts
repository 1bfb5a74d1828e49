/** The app's own copy of a file that the user picked or another app sent. */
export interface IncomingFile {
  /** Null if the sender gave none: an Android content URI often ends in an id. */
  fileName: string | null;
  byteCount: number;
  /** Returns fewer than `maxByteCount` bytes only at the end of the file. */
  readBytes(offset: number, maxByteCount: number): Promise<Uint8Array>;
  /** Deletes the copy. */
  release(): void;
}

export interface OutgoingFile {
  /** A name without a directory. */
  fileName: string;
  mimeType: string;
  /** Written as UTF-8 with one native call per chunk. A chunk must not end inside a surrogate pair. */
  chunks: Iterable<string> | AsyncIterable<string>;
}

export type OpenFileResult = { kind: 'file'; file: IncomingFile } | { kind: 'unreadable' };

export interface FileService {
  pickFile(): Promise<OpenFileResult | { kind: 'cancelled' }>;
  /** Opens the file behind a `url` that passes `isIncomingFileUrl`. A `url` can be opened only once. */
  openIncomingUrl(url: string): Promise<OpenFileResult>;
  /** Resolves when the system share sheet closes, sent or not. Rejects if the file cannot be written or shared. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Deletes the last shared file, which otherwise stays until the next `shareFile`, and any unreleased copy. */
  deleteCachedFiles(): void;
}

/** The subset of expo-sqlite's SQLiteDatabase that reading an Anki collection needs. */
export interface DeserializedDatabase {
  getAllAsync<Row>(source: string): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Opens the bytes of an SQLite file as an in-memory database. */
export type DeserializeDatabase = (bytes: Uint8Array) => Promise<DeserializedDatabase>;

export const FILE_EXTENSION_PATTERN = /\.[a-z]{2,7}$/i;
const FILE_URL_PATTERN = /^(content|file):\/\//i;
const SHARE_SHEET_URL_PATTERN = /^[a-z][a-z\d+.-]*:\/\/expo-sharing\/?$/i;

/** expo-sharing opens the app with this URL when it is chosen in the Android share sheet. */
export function isShareSheetUrl(url: string): boolean {
  return SHARE_SHEET_URL_PATTERN.test(url);
}

/** Tells a file from "Open with" or the Android share sheet apart from a link to a route. */
export function isIncomingFileUrl(url: string): boolean {
  return FILE_URL_PATTERN.test(url) || isShareSheetUrl(url);
}
