import { getDocumentAsync } from 'expo-document-picker';

import type { FileService } from '../../src/domain/files/fileService';
import { createFakeFileService } from '../fakes/fakeFileService';

/** Picks files with the browser's dialog, and shares them as downloads. */
export function createBrowserFileService(): FileService {
  return createFakeFileService({
    async getPickedFile() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { fileName: file.name, bytes: await file.bytes() } : null;
    },
    onShare({ fileName, mimeType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      link.download = fileName;
      link.click();
    },
  });
}
