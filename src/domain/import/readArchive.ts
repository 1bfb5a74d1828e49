import type { UnzipFileInfo } from 'fflate';

import type { DeserializeDatabase } from '../files/fileService';

import { readCollection } from './anki/readCollection';
import { decompressZstd } from './anki/zstd';
import { MAX_COLLECTION_BYTES, type ImportError } from './importError';
import type { ImportTable } from './importTable';
import { extractZipMember, listZipMembers } from './zipArchive';

const ZSTD_COLLECTION_NAME = 'collection.anki21b';
/** Newest first. Beside a newer member, collection.anki2 is a placeholder with one "please update" note. */
const COLLECTION_NAMES = [ZSTD_COLLECTION_NAME, 'collection.anki21', 'collection.anki2'];

const ERROR_BY_MEMBER_PREFIX: [string, ImportError][] = [
  ['xl/', { kind: 'spreadsheet-workbook', appName: 'Excel' }],
  ['Index/Tables/', { kind: 'spreadsheet-workbook', appName: 'Numbers' }],
  ['content.xml', { kind: 'spreadsheet-workbook', appName: 'LibreOffice' }],
  ['data.json', { kind: 'other-app-archive', appName: 'Mochi' }],
  ['data.edn', { kind: 'other-app-archive', appName: 'Mochi' }],
  ['cards.xml', { kind: 'other-app-archive', appName: 'Mnemosyne' }],
];

function identifyUnsupportedArchive(members: UnzipFileInfo[]): ImportError {
  for (const [prefix, error] of ERROR_BY_MEMBER_PREFIX) {
    if (members.some((member) => member.name.startsWith(prefix))) return error;
  }
  return { kind: 'unsupported-format' };
}

function findNewestCollection(members: UnzipFileInfo[]): UnzipFileInfo | undefined {
  const collectionName = COLLECTION_NAMES.find((name) => members.some((member) => member.name === name));
  return members.find((member) => member.name === collectionName);
}

/** Returns null, before allocating, if the collection exceeds MAX_COLLECTION_BYTES. */
function extractCollection(archive: Uint8Array, member: UnzipFileInfo): Uint8Array | null {
  if (member.originalSize > MAX_COLLECTION_BYTES) return null;
  const content = extractZipMember(archive, member);
  return member.name === ZSTD_COLLECTION_NAME ? decompressZstd(content, MAX_COLLECTION_BYTES) : content;
}

/** Reads an Anki package, or names the app that wrote another ZIP archive. Media are never decompressed. */
export async function readArchive(
  archive: Uint8Array,
  deserializeDatabase: DeserializeDatabase,
): Promise<ImportTable | ImportError> {
  try {
    const members = listZipMembers(archive);
    const member = findNewestCollection(members);
    if (!member) return identifyUnsupportedArchive(members);
    const collection = extractCollection(archive, member);
    if (!collection) return { kind: 'decompressed-too-large', maxByteCount: MAX_COLLECTION_BYTES };
    return await readCollection(collection, deserializeDatabase);
  } catch {
    // fflate, fzstd and SQLite all report damaged input by throwing.
    return { kind: 'corrupt' };
  }
}
