import { Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';

/** Deflate expands a chunk of this size to at most 17 MB. */
const INPUT_CHUNK_BYTES = 16 * 1024;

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

/**
 * Allocates `member.originalSize` bytes and throws if the content has another size. The archive is streamed, because
 * `unzipSync` inflates a member with an understated size to its end and returns it truncated.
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

  if (byteCount !== content.length)
    throw new Error(`expected ${content.length} bytes in ${member.name}, got ${byteCount}`);
  return content;
}
