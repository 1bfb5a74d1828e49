import { createAnkiPackage } from '../../../../test/support/ankiPackage';
import { getSides, previewFile, previewText } from '../../../../test/support/importPreviews';
import { serializeShareFile } from '../../share/shareFile';

const TABLE = 'der,Puls,pulse\ndie,Wunde,wound';

test.each([
  ['before the noun', TABLE],
  ['after a capitalized noun', 'Puls,der,pulse\nWunde,die,wound'],
  ['after both named languages', 'Deutsch,English,Artikel\nPuls,pulse,der\nWunde,Wound,die'],
])('an article in a column %s joins it', (_, text) => {
  expect(previewText(text).pairs[0]).toEqual({ a: 'der Puls', b: 'pulse', note: null });
});

test('an article in a field of an Anki note joins its noun', async () => {
  const notes = [
    ['<b>Puls</b>', '<i>der</i>', 'pulse'],
    ['<b>Wunde</b>', '<i>die</i>', 'wound'],
  ];
  const archive = await createAnkiPackage({ noteTypes: [{ fieldNames: ['Word', 'Article', 'Meaning'], notes }] });

  expect((await previewFile(archive)).pairs[0]).toEqual({ a: 'der Puls', b: 'pulse', note: null });
});

test('an elided article joins its noun without a space', () => {
  expect(previewText("English,Article,French\near,l',oreille\narm,le,bras").pairs[0].b).toBe("l'oreille");
});

test('an article stays with its noun when the sides are swapped', () => {
  expect(getSides(previewText(TABLE, { columnA: 2, columnB: 1 }))[0]).toEqual(['pulse', 'der Puls']);
});

test.each([
  ['without an article', '-,heilen,to heal', 'heilen'],
  ['that repeats its article', 'das,das Bett,bed', 'das Bett'],
])('a word %s is unchanged', (_, row, expectedSide) => {
  expect(previewText(`${TABLE}\n${row}`).pairs[2].a).toBe(expectedSide);
});

test('an article without a noun is an empty side', () => {
  expect(previewText(`${TABLE}\ndas,,bed`).skippedRows).toEqual([{ rowNumber: 3, reason: 'empty-a' }]);
});

test('an article that could belong to either side is the note', () => {
  expect(previewText('arm,el,brazo\nleg,la,pierna').pairs[0]).toEqual({ a: 'arm', b: 'brazo', note: 'el' });
});

test('an article that is chosen as the note stays apart', () => {
  expect(previewText(TABLE, { noteColumn: 0 }).pairs[0]).toEqual({ a: 'Puls', b: 'pulse', note: 'der' });
});

test.each([
  ['the only other column', 'Puls,der\nWunde,die'],
  ['a column named as a side', 'Question,Answer,Explanation\nPuls,der,masculine\nWunde,die,feminine'],
])('an article in %s is the answer', (_, text) => {
  expect(getSides(previewText(text))[0]).toEqual(['Puls', 'der']);
});

test('the sides of a share file never gain an article', () => {
  const pairs = [
    { a: 'Puls', b: 'pulse', note: 'der' },
    { a: 'Wunde', b: 'wound', note: 'die' },
  ];
  const text = serializeShareFile({ name: 'Station', langA: 'de', langB: 'en' }, pairs);

  expect(previewText(text, { noteColumn: null }).pairs[0].a).toBe('Puls');
});
