import * as fc from 'fast-check';
import Papa from 'papaparse';

import { getSides, previewResult, previewText, readFileSource } from '../../../test/support/importPreviews';

describe('rows', () => {
  test.each([
    ['empty-a', '\twound'],
    ['empty-b', 'Wunde\t '],
    ['too-long-a', `${'x'.repeat(201)}\twound`],
    ['too-long-b', `Wunde\t${'x'.repeat(201)}`],
    ['image-occlusion', '{{c1::image-occlusion:rect:left=1}}\t'],
  ])('a row is skipped as %s', (reason, row) => {
    expect(previewText(`${row}\nPuls\tpulse`).skippedRows).toEqual([{ rowNumber: 1, reason }]);
  });

  test('a side of 200 characters is imported', () => {
    expect(previewText(`Puls\t${'x'.repeat(200)}`).pairs).toHaveLength(1);
  });

  test('a note over 300 characters is omitted from its pair', () => {
    expect(previewText(`Puls\tpulse\t${'x'.repeat(301)}`).pairs).toEqual([{ a: 'Puls', b: 'pulse', note: null }]);
  });

  test('an omitted note is reported by its row number', () => {
    expect(previewText(`Puls\tpulse\t${'x'.repeat(301)}`).omittedNoteRowNumbers).toEqual([1]);
  });

  test('row numbers count blank rows', () => {
    expect(previewText('Puls,pulse\n\n\nWunde,').skippedRows[0].rowNumber).toBe(4);
  });

  test('duplicates merge into one pair with the first note', () => {
    const preview = previewText('Puls,beat,\nPuls ,beat,wrist\nPuls,beat,neck');

    expect(preview.pairs).toEqual([{ a: 'Puls', b: 'beat', note: 'wrist' }]);
  });

  test('each merged row is counted', () => {
    expect(previewText('Puls,beat\nPuls,beat\nPuls,beat').duplicateCount).toBe(2);
  });

  test('a decomposed spelling is a duplicate', () => {
    expect(previewText('\u00d6l,oil\nO\u0308l,oil').duplicateCount).toBe(1);
  });

  test('pairs that differ in letter case stay apart', () => {
    expect(previewText('Sie,you\nsie,you').pairs).toHaveLength(2);
  });

  test('a cloze in a third column does not replace the pair', () => {
    expect(getSides(previewText('Puls\tbeat\tDer {{c1::Puls}} steigt.'))).toEqual([['Puls', 'beat']]);
  });
});

describe('cloze notes with two deletions each', () => {
  function previewClozeNotes(noteCount) {
    const notes = Array.from({ length: noteCount }, (_, index) => `Bett ${index}: {{c1::Puls}} und {{c2::Fieber}}\t`);
    return previewText(notes.join('\n'));
  }

  test('may expand to 5,000 pairs', () => {
    expect(previewClozeNotes(2500).pairs).toHaveLength(5000);
  });

  test('are refused with the pair count above 5,000 pairs', () => {
    expect(previewClozeNotes(2501).error).toEqual({ kind: 'too-many-rows', rowCount: 5002, maxRowCount: 5000 });
  });

  test('leave no pairs to save when refused', () => {
    expect(previewClozeNotes(2501).pairs).toEqual([]);
  });
});

describe('options', () => {
  test('text without a detectable delimiter previews as no-pairs', () => {
    expect(previewText('Puls means pulse').error).toEqual({ kind: 'no-pairs' });
  });

  test('a chosen delimiter replaces the detected one', () => {
    expect(getSides(previewText('Puls means pulse', { delimiter: 'means' }))).toEqual([['Puls', 'pulse']]);
  });

  test('a chosen row delimiter replaces the line break', () => {
    expect(previewText('Puls,pulse NEXT Wunde,wound', { rowDelimiter: 'NEXT' }).rowCount).toBe(2);
  });

  test('a detected header can be declared data', () => {
    expect(getSides(previewText('front,back', { hasHeader: false }))).toEqual([['front', 'back']]);
  });

  test('a declared header names the columns', () => {
    expect(previewText('Bone,Region\nUlna,forearm', { hasHeader: true }).columns).toEqual([
      { index: 0, name: 'Bone', sample: 'Ulna' },
      { index: 1, name: 'Region', sample: 'forearm' },
    ]);
  });

  test('declaring the header data can exceed the row limit', () => {
    const preview = previewText(`Front,Back\n${'Puls,pulse\n'.repeat(5000)}`, { hasHeader: false });

    expect(preview.error).toEqual({ kind: 'too-many-rows', rowCount: 5001, maxRowCount: 5000 });
  });

  test("choosing side B's column for side A swaps the sides", () => {
    expect(getSides(previewText('Puls,pulse', { columnA: 1 }))).toEqual([['pulse', 'Puls']]);
  });

  test('the suggested note column is released when it becomes a side', () => {
    expect(previewText('Puls,beat,wrist', { columnB: 2 }).pairs).toEqual([{ a: 'Puls', b: 'wrist', note: null }]);
  });

  test('the note can be turned off', () => {
    expect(previewText('Puls,beat,wrist', { noteColumn: null }).pairs[0].note).toBeNull();
  });

  test('HTML conversion can be turned off', () => {
    expect(getSides(previewText('<br>,line break', { isHtml: false }))).toEqual([['<br>', 'line break']]);
  });
});

describe('suggested name', () => {
  test.each([
    ['Kapitel_4.csv', 'Puls,pulse', 'Kapitel 4'],
    ['export.csv', 'Station\nFront,Back\nPuls,pulse', 'Station'],
    [`${'x'.repeat(90)}.csv`, 'Puls,pulse', 'x'.repeat(80)],
    [null, 'Puls,pulse', null],
  ])('of %s with the content %j', async (fileName, text, name) => {
    expect(previewResult(await readFileSource(text, fileName)).suggestedName).toBe(name);
  });
});

test('any table that a spreadsheet writes is read back with the suggested options', async () => {
  const word = fc.string({ unit: fc.constantFrom(...'abcß犬é1,;|"#-:'), minLength: 1, maxLength: 6 });
  const side = fc.array(word, { maxLength: 3 }).map((words) => ['x', ...words].join(' '));
  const table = fc.uniqueArray(fc.tuple(side, side), { minLength: 1, selector: (sides) => sides.join('\n') });

  const property = fc.property(table, fc.constantFrom(',', ';', '\t'), fc.boolean(), (rows, delimiter, quotes) => {
    const text = Papa.unparse([['Front', 'Back'], ...rows], { delimiter, quotes });

    expect(getSides(previewText(text))).toEqual(rows);
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});
