import type { FileService, IncomingFile, OpenFileResult } from '../../src/domain/files/fileService';
import { findFileSizeError } from '../../src/domain/files/fileSizeLimit';

type FileSupplierResult = IncomingFile | null | Promise<IncomingFile | null>;

interface FakeFileServiceOptions {
  /** Supplies the picked file. Null cancels the picker, and a rejection is an unreadable file. */
  getPickedFile?: () => FileSupplierResult;
  /** Supplies the file behind an incoming URL. Null or a rejection is an unreadable file. */
  getIncomingFile?: (url: string) => FileSupplierResult;
  /** Receives each shared file. An exception fails the share. */
  onShare?: (file: { fileName: string; mimeType: string; text: string }) => void;
}

function checkFileSize(file: IncomingFile): OpenFileResult {
  return findFileSizeError(file.bytes.length, file.fileName) ?? { kind: 'file', file };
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
        return file ? checkFileSize(file) : { kind: 'cancelled' };
      } catch {
        return { kind: 'unreadable' };
      }
    },

    async openIncomingUrl(url) {
      try {
        const file = await getIncomingFile?.(url);
        return file ? checkFileSize(file) : { kind: 'unreadable' };
      } catch {
        return { kind: 'unreadable' };
      }
    },

    async shareFile({ fileName, mimeType, chunks }) {
      let text = '';
      for await (const chunk of chunks) text += chunk;
      onShare?.({ fileName, mimeType, text });
    },

    // The fake keeps no copy of a shared file.
    deleteSharedFiles() {},
  };
}
