import type { FileService, OpenFileResult } from '../../src/domain/files/fileService';

import { createMemoryFile } from './memoryFile';

export interface FileContent {
  bytes: Uint8Array;
  fileName: string | null;
}

type FileSupplierResult = FileContent | null | Promise<FileContent | null>;

interface FakeFileServiceOptions {
  /** Supplies the picked file. Null cancels the picker, and a rejection is an unreadable file. */
  getPickedFile?: () => FileSupplierResult;
  /** Supplies the file behind an incoming URL. Null or a rejection is an unreadable file. */
  getIncomingFile?: (url: string) => FileSupplierResult;
  /** Receives each shared file. An exception fails the share. */
  onShare?: (file: { fileName: string; mimeType: string; text: string }) => void;
}

function openFile({ bytes, fileName }: FileContent): OpenFileResult {
  return { kind: 'file', file: createMemoryFile(bytes, fileName) };
}

export function createFakeFileService({
  getPickedFile,
  getIncomingFile,
  onShare,
}: FakeFileServiceOptions = {}): FileService {
  return {
    async pickFile() {
      try {
        const file = await getPickedFile?.();
        return file ? openFile(file) : { kind: 'cancelled' };
      } catch {
        return { kind: 'unreadable' };
      }
    },

    async openIncomingUrl(url) {
      try {
        const file = await getIncomingFile?.(url);
        return file ? openFile(file) : { kind: 'unreadable' };
      } catch {
        return { kind: 'unreadable' };
      }
    },

    async shareFile({ fileName, mimeType, chunks }) {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      onShare?.({ fileName, mimeType, text });
    },

    // The fake has no cache.
    deleteCachedFiles() {},
  };
}
