import { createShareFileName } from './shareFileName';

test.each([
  ['Ward words', 'Ward words.json'],
  ['हिन्दी (A1)', 'हिन्दी (A1).json'],
  ['../a/b: 100%?', 'a b 100.json'],
  ['list\u202etxt\n', 'list txt.json'],
  ['🙂', 'flashcards.json'],
  ['CON', 'CON_.json'],
])('the list %j is shared as %j', (listName, fileName) => {
  expect(createShareFileName(listName)).toBe(fileName);
});

test('a file name fits 255 bytes', () => {
  expect(Buffer.byteLength(createShareFileName('𠮷'.repeat(80)))).toBeLessThanOrEqual(255);
});
