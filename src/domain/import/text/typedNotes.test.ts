import { getSides, previewText } from '../../../../test/support/importPreviews';

test.each([
  ['bullets', '- der Puls - pulse\n- die Wunde - wound'],
  ['bullets before tabs', '•\tder Puls – pulse\n•\tdie Wunde – wound'],
  ['item numbers', '1. der Puls - pulse\n2. die Wunde - wound'],
  ['item numbers before tabs', '1.\tder Puls – pulse\n2.\tdie Wunde – wound'],
  ['bold terms', '* **der Puls**: pulse\n* **die Wunde:** wound'],
  ['bold terms in a table', '| **der Puls** | pulse |\n| **die Wunde** | wound |'],
  ['dashes of different lengths', 'der Puls - pulse\ndie Wunde – wound'],
  ['non-breaking spaces', 'der Puls\u00a0-\u00a0pulse\ndie Wunde\u00a0–\u00a0wound'],
  ['labelled lines', 'Q: der Puls\nA: pulse\n\nQ: die Wunde\nA: wound'],
])('a list with %s gives its pairs', (_, text) => {
  expect(getSides(previewText(text))).toEqual([
    ['der Puls', 'pulse'],
    ['die Wunde', 'wound'],
  ]);
});

test.each([
  ['an ordinal', '1. Hirnnerv - Riechnerv\n2. Hirnnerv - Sehnerv', '1. Hirnnerv'],
  ['a date', '1. Januar - Neujahr\n31. Dezember - Silvester', '1. Januar'],
  ['a number in a spreadsheet cell', '1. Größtes Organ?,Haut\n2. Längster Knochen?,Femur', '1. Größtes Organ?'],
  ['the hyphen of a suffix', '-itis - inflammation\n-algia - pain', '-itis'],
  ['a power operator', '2 ** 3 ** 2,512\n2 ** 2 ** 2,16', '2 ** 3 ** 2'],
  ['a letter that is a side', 'F: Fluor\nA: Ampere\nV: Volt\nW: Watt', 'F'],
])('%s is kept', (_, text, expectedSide) => {
  expect(previewText(text).pairs[0].a).toBe(expectedSide);
});

test('a labelled question without an answer is reported by its line number', () => {
  expect(previewText('Q: der Puls\nA: pulse\n\nQ: die Wunde').skippedRows).toEqual([
    { rowNumber: 4, reason: 'empty-b' },
  ]);
});
