/** The largest file that the app reads into memory: an Anki package with media. */
const MAX_FILE_BYTES = 150_000_000;

const ANKI_PACKAGE_EXTENSION_PATTERN = /\.(apkg|colpkg)$/i;

export interface FileSizeError {
  /** `package-too-large` is an Anki package, which can be exported again without media. */
  kind: 'file-too-large' | 'package-too-large';
  byteCount: number;
  maxByteCount: number;
}

/** Runs before the file is read, so only `fileName` can identify an Anki package. */
export function findFileSizeError(byteCount: number, fileName: string | null): FileSizeError | null {
  if (byteCount <= MAX_FILE_BYTES) return null;
  const isPackage = ANKI_PACKAGE_EXTENSION_PATTERN.test(fileName ?? '');
  return { kind: isPackage ? 'package-too-large' : 'file-too-large', byteCount, maxByteCount: MAX_FILE_BYTES };
}
