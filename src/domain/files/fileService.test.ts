import { isIncomingFileUrl } from './fileService';

test.each([
  ['content://com.android.providers.downloads.documents/document/msf%3A31', true],
  ['file:///private/var/mobile/Documents/Inbox/Kapitel%204.csv', true],
  ['voiceflashcards://expo-sharing', true],
  ['voiceflashcards://settings', false],
  ['voiceflashcards://import?url=file:///list.csv', false],
  ['/', false],
])('isIncomingFileUrl(%j) is %s', (url, isIncomingFile) => {
  expect(isIncomingFileUrl(url)).toBe(isIncomingFile);
});
