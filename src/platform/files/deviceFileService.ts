import type * as Crypto from 'expo-crypto';
import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import {
  FILE_EXTENSION_PATTERN,
  isShareSheetUrl,
  type FileService,
  type IncomingFile,
  type OutgoingFile,
} from '../../domain/files/fileService';

interface FileModules {
  crypto: Pick<typeof Crypto, 'randomUUID'>;
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;
  sharing: Pick<typeof Sharing, 'clearSharedPayloads' | 'getSharedPayloads' | 'shareAsync'>;
}

const INCOMING_DIRECTORY_NAME = 'incoming-files';
const OUTGOING_DIRECTORY_NAME = 'outgoing-files';
const IOS_INBOX_DIRECTORY_NAME = 'Inbox';

const TRAILING_SLASH_PATTERN = /\/$/;

/** On iOS, /var is a symbolic link to /private/var, and the system reports either form. */
function normalizeDirectoryUri(uri: string): string {
  return uri.replace('file:///private/', 'file:///').replace(TRAILING_SLASH_PATTERN, '');
}

async function readByteRange(file: FileSystem.File, offset: number, maxByteCount: number): Promise<Uint8Array> {
  const handle = file.open();
  try {
    handle.offset = offset;
    return await handle.readBytes(maxByteCount);
  } finally {
    handle.close();
  }
}

function deleteCopy(copy: FileSystem.File): void {
  try {
    copy.delete();
  } catch {
    // A remaining copy only takes space, so it must not fail the import.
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

export function createDeviceFileService({ crypto, documentPicker, fileSystem, sharing }: FileModules): FileService {
  const { Directory, File, Paths } = fileSystem;
  let hasDeletedStaleCopies = false;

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

  function deleteCacheDirectory(directoryName: string): void {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }

  /** Another app's content URI has a temporary grant and may not be seekable, so every file is read from the cache. */
  async function cacheFile(
    source: FileSystem.File,
    fileName: string | null,
    operation: 'copy' | 'move',
  ): Promise<IncomingFile> {
    // An earlier launch leaves the copy of a backup that was previewed but not restored.
    if (!hasDeletedStaleCopies) deleteCacheDirectory(INCOMING_DIRECTORY_NAME);
    hasDeletedStaleCopies = true;

    const copy = new File(Paths.cache, INCOMING_DIRECTORY_NAME, crypto.randomUUID());
    copy.parentDirectory.create({ idempotent: true });
    try {
      await (operation === 'move' ? source.move(copy) : source.copy(copy));
    } catch (error) {
      // A full disk leaves a partial copy.
      deleteCopy(copy);
      throw error;
    }
    return {
      fileName,
      byteCount: copy.size,
      readBytes: (offset, maxByteCount) => readByteRange(copy, offset, maxByteCount),
      release: () => deleteCopy(copy),
    };
  }

  return {
    async pickFile() {
      try {
        // Providers mislabel CSV files and Anki packages, so a type filter would hide valid files.
        const { assets } = await documentPicker.getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return { kind: 'cancelled' };
        return { kind: 'file', file: await cacheFile(new File(asset.uri), asset.name, 'move') };
      } catch {
        return { kind: 'unreadable' };
      }
    },

    async openIncomingUrl(url) {
      try {
        const uri = isShareSheetUrl(url) ? takeSharedFileUri() : url;
        if (!uri) return { kind: 'unreadable' };
        const source = new File(uri);
        const fileName = FILE_EXTENSION_PATTERN.test(source.name) ? source.name : null;
        return { kind: 'file', file: await cacheFile(source, fileName, isInboxCopy(source) ? 'move' : 'copy') };
      } catch {
        return { kind: 'unreadable' };
      }
    },

    async shareFile({ fileName, mimeType, chunks }) {
      // An Android app may read the file after shareAsync resolves, so each share deletes the previous file.
      deleteCacheDirectory(OUTGOING_DIRECTORY_NAME);
      const file = new File(Paths.cache, OUTGOING_DIRECTORY_NAME, fileName);
      await writeChunks(file, chunks);
      await sharing.shareAsync(file.uri, { mimeType });
    },

    deleteCachedFiles() {
      deleteCacheDirectory(INCOMING_DIRECTORY_NAME);
      deleteCacheDirectory(OUTGOING_DIRECTORY_NAME);
    },
  };
}
