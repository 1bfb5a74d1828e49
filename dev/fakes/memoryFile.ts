import type { IncomingFile } from '../../src/domain/files/fileService';

export function createMemoryFile(bytes: Uint8Array, fileName: string | null = null): IncomingFile {
  let isReleased = false;
  return {
    fileName,
    byteCount: bytes.length,
    async readBytes(offset, maxByteCount) {
      if (isReleased) throw new Error('readBytes was called after release');
      return bytes.slice(offset, offset + maxByteCount);
    },
    release() {
      isReleased = true;
    },
  };
}
