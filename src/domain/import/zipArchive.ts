import CRC32 from 'crc-32';
import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';

/** Deflate expands a chunk of this size to at most 17 MB. */
const INPUT_CHUNK_BYTES = 16 * 1024;

// The layout of an entry in the central directory.
const ENTRY_SIGNATURE = 0x02014b50;
const ENTRY_CHECKSUM_OFFSET = 16;
const ENTRY_NAME_LENGTH_OFFSET = 28;
const ENTRY_NAME_OFFSET = 46;

/** Reads the central directory without decompressing. Throws if `archive` is corrupt. */
export function listZipMembers(archive: Uint8Array): UnzipFileInfo[] {
  const members: UnzipFileInfo[] = [];
  unzipSync(archive, {
    filter(member) {
      members.push(member);
      return false;
    },
  });
  return members;
}

/** fflate neither verifies nor reports checksums. The central directory is at the end of the archive. */
function findStatedChecksum(archive: Uint8Array, memberName: string): number | undefined {
  const view = new DataView(archive.buffer, archive.byteOffset, archive.byteLength);
  const decoder = new TextDecoder();
  for (let offset = archive.length - ENTRY_NAME_OFFSET; offset >= 0; offset -= 1) {
    if (view.getUint32(offset, true) !== ENTRY_SIGNATURE) continue;
    const nameOffset = offset + ENTRY_NAME_OFFSET;
    const nameLength = view.getUint16(offset + ENTRY_NAME_LENGTH_OFFSET, true);
    const name = decoder.decode(archive.subarray(nameOffset, nameOffset + nameLength));
    if (name === memberName) return view.getInt32(offset + ENTRY_CHECKSUM_OFFSET, true);
  }
  return undefined;
}

/**
 * Allocates `member.originalSize` bytes and throws if the content has another size or checksum. The archive is
 * streamed, because `unzipSync` inflates a member with an understated size to its end, however long that takes.
 */
export function extractZipMember(archive: Uint8Array, member: UnzipFileInfo): Uint8Array {
  const content = new Uint8Array(member.originalSize);
  let byteCount = 0;
  let isComplete = false;

  const unzip = new Unzip((file) => {
    if (file.name !== member.name) return;
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      // `set` throws a RangeError as soon as the content exceeds its stated size.
      content.set(chunk, byteCount);
      byteCount += chunk.length;
      isComplete = isFinal;
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < archive.length && !isComplete; offset += INPUT_CHUNK_BYTES) {
    unzip.push(archive.subarray(offset, offset + INPUT_CHUNK_BYTES));
  }

  const expectedChecksum = findStatedChecksum(archive, member.name);
  if (byteCount !== content.length || CRC32.buf(content) !== expectedChecksum) {
    throw new Error(`${member.name} does not match size ${content.length} and CRC-32 ${expectedChecksum}`);
  }
  return content;
}
