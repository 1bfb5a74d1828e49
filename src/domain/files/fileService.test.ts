import { isIncomingFileUrl } from './fileService';

test.each([
  ['content://com.android.providers.downloads.documents/document/msf%3A31', true],
  ['file:///private/var/mobile/Documents/Inbox/Kapitel%204.csv', true],
  ['voice-flashcards://expo-sharing', true],
  ['voice-flashcards://settings', false],
  ['voice-flashcards://import?url=file:///list.csv', false],
  ['/', false],
])('isIncomingFileUrl(%j) is %s', (url, isIncomingFile) => {
  expect(isIncomingFileUrl(url)).toBe(isIncomingFile);
});
