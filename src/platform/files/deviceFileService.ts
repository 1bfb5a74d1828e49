import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import {
  FILE_EXTENSION_PATTERN,
  isShareSheetUrl,
  type FileService,
  type OpenFileResult,
  type OutgoingFile,
} from '../../domain/files/fileService';
import { findFileSizeError } from '../../domain/files/fileSizeLimit';

interface FileModules {
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;
  sharing: Pick<typeof Sharing, 'clearSharedPayloads' | 'getSharedPayloads' | 'shareAsync'>;
}

const OUTGOING_DIRECTORY_NAME = 'outgoing-files';
const IOS_INBOX_DIRECTORY_NAME = 'Inbox';

const TRAILING_SLASH_PATTERN = /\/$/;

/** On iOS, /var is a symbolic link to /private/var, and the system reports either form. */
function normalizeDirectoryUri(uri: string): string {
  return uri.replace('file:///private/', 'file:///').replace(TRAILING_SLASH_PATTERN, '');
}

async function readFile(file: FileSystem.File, fileName: string | null): Promise<OpenFileResult> {
  return findFileSizeError(file.size, fileName) ?? { kind: 'file', file: { bytes: await file.bytes(), fileName } };
}

async function readAndDeleteCopy(copy: FileSystem.File, fileName: string | null): Promise<OpenFileResult> {
  try {
    return await readFile(copy, fileName);
  } finally {
    try {
      copy.delete();
    } catch {
      // A remaining copy only takes space, so it must not fail the import.
    }
  }
}

async function writeChunks(file: FileSystem.File, chunks: OutgoingFile['chunks']): Promise<void> {
  const encoder = new TextEncoder();
  file.create({ intermediates: true });
  const handle = file.open();
  try {
    for await (const chunk of chunks) await handle.writeBytes(encoder.encode(chunk));
  } finally {
    handle.close();
  }
}

export function createDeviceFileService({ documentPicker, fileSystem, sharing }: FileModules): FileService {
  const { Directory, File, Paths } = fileSystem;

  function takeSharedFileUri(): string | undefined {
    const payloads = sharing.getSharedPayloads();
    sharing.clearSharedPayloads();
    return payloads.find((payload) => payload.shareType === 'file')?.value;
  }

  /** Any other incoming file may be the user's original. */
  function isInboxCopy(file: FileSystem.File): boolean {
    if (!file.uri.startsWith('file://')) return false;
    const inbox = new Directory(Paths.document, IOS_INBOX_DIRECTORY_NAME);
    return normalizeDirectoryUri(file.parentDirectory.uri) === normalizeDirectoryUri(inbox.uri);
  }

  function deleteSharedFiles(): void {
    const directory = new Directory(Paths.cache, OUTGOING_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  }

  return {
    async pickFile() {
      try {
        // Providers mislabel CSV files and Anki packages, so a type filter would hide valid files.
        const { assets } = await documentPicker.getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return { kind: 'cancelled' };
        return await readAndDeleteCopy(new File(asset.uri), asset.name);
      } catch {
        return { kind: 'unreadable' };
      }
    },

    async openIncomingUrl(url) {
      try {
        const uri = isShareSheetUrl(url) ? takeSharedFileUri() : url;
        if (!uri) return { kind: 'unreadable' };
        const file = new File(uri);
        const fileName = FILE_EXTENSION_PATTERN.test(file.name) ? file.name : null;
        return await (isInboxCopy(file) ? readAndDeleteCopy(file, fileName) : readFile(file, fileName));
      } catch {
        return { kind: 'unreadable' };
      }
    },

    async shareFile({ fileName, mimeType, chunks }) {
      // An Android app may read the file after shareAsync resolves, so each share deletes the previous file.
      deleteSharedFiles();
      const file = new File(Paths.cache, OUTGOING_DIRECTORY_NAME, fileName);
      await writeChunks(file, chunks);
      await sharing.shareAsync(file.uri, { mimeType });
    },

    deleteSharedFiles,
  };
}
