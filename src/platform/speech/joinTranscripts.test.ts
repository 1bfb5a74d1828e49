import { joinTranscripts } from './joinTranscripts';

test.each([
  ['the first segment stands alone', [], ['Hund', 'Mund'], ['Hund', 'Mund']],
  ['alternatives of the same rank are joined', ['der', 'dir'], ['Hund', 'Mund'], ['der Hund', 'dir Mund']],
  ['the best alternative fills a missing rank', ['der'], ['Hund', 'Mund'], ['der Hund', 'der Mund']],
  ['a cumulative segment replaces the previous text', ['der'], ['Der Hund'], ['Der Hund']],
  ['a repeated segment is not doubled', ['Hund'], ['Hund'], ['Hund']],
  ['a word that begins like the previous text is appended', ['die'], ['Diele'], ['die Diele']],
  ['at most three alternatives remain', [], ['Hund', 'Mund', 'Bund', 'Fund'], ['Hund', 'Mund', 'Bund']],
])('%s', (_description, previous, segment, expectedTranscripts) => {
  expect(joinTranscripts(previous, segment)).toEqual(expectedTranscripts);
});
