import type { Directory } from 'expo-file-system';

const RECOGNITION_FILE_NAME_PATTERN = /^temp_[0-9a-f-]{36}\.pcm$/;

/** expo-speech-recognition leaves one empty file per request on Android 13 and later. */
export function deleteRecognitionFiles(cacheDirectory: Pick<Directory, 'list'>): void {
  for (const entry of cacheDirectory.list()) {
    if (RECOGNITION_FILE_NAME_PATTERN.test(entry.name)) entry.delete();
  }
}
