import * as fc from 'fast-check';

import { previewFile, previewResult, readFileSource } from '../../../test/support/importPreviews';

import { readImportSource, readPastedSource } from './importSource';

const SHARE_FILE = { format: 'pairs-share', version: 1, name: 'Station', langA: 'de-AT', langB: 'tlh', pairs: [] };

describe('errors', () => {
  test.each([
    ['Windows-1252', Buffer.from('Rücken,back', 'latin1'), 'unsupported-encoding'],
    ['UTF-16 with a byte order mark', Buffer.from('\ufeffArm,arm', 'utf16le'), 'unsupported-encoding'],
    ['UTF-16 without a byte order mark', Buffer.from('Arm,arm', 'utf16le'), 'unsupported-encoding'],
    ['an empty file', '', 'no-pairs'],
    ['a file of blank rows', ' \n;;\n', 'no-pairs'],
    ['a PDF', '%PDF-1.7\n1,2', 'unsupported-format'],
    ['XML', '<?xml version="1.0"?><cards/>', 'unsupported-format'],
    ['JSON of another format', '[{"front": "Puls", "back": "pulse"}]', 'unsupported-format'],
    ['a truncated share file', '{"format":"pairs-share","version":1,"pairs":[{"a":"Puls",', 'corrupt'],
    ['a share file below other text', `My list:\n${JSON.stringify(SHARE_FILE)}`, 'corrupt'],
    ['an .xls workbook', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1), 'spreadsheet-workbook'],
  ])('%s is refused', async (_, content, kind) => {
    expect((await readFileSource(content)).kind).toBe(kind);
  });

  test('a share file of a later release reports its version', async () => {
    expect(await readFileSource('{"format":"pairs-share","version":2}')).toEqual({ kind: 'newer-version', version: 2 });
  });
});

describe('limits', () => {
  test('5,000 rows below a header are accepted', async () => {
    expect((await previewFile(`Front,Back\n${'Puls,pulse\n\n'.repeat(5000)}`)).rowCount).toBe(5000);
  });

  test.each([5001, 300_000])('%i rows are refused with their count', async (rowCount) => {
    const result = await readFileSource('Puls,pulse\n'.repeat(rowCount));

    expect(result).toEqual({ kind: 'too-many-rows', rowCount, maxRowCount: 5000 });
  });

  test('a million trailing empty rows do not count', async () => {
    expect((await previewFile(`Puls;pulse\n${';\n'.repeat(1_000_000)}`)).rowCount).toBe(1);
  });

  test('text over 20 MB is refused', async () => {
    const result = await readFileSource(new Uint8Array(20_000_001));

    expect(result).toEqual({ kind: 'file-too-large', byteCount: 20_000_001, maxByteCount: 20_000_000 });
  });

  test('a package over 150 MB is refused', async () => {
    const result = await readFileSource(new Uint8Array(150_000_001), 'Deck.APKG');

    expect(result).toEqual({ kind: 'package-too-large', byteCount: 150_000_001, maxByteCount: 150_000_000 });
  });

  test('a file over 150 MB is not read', async () => {
    const file = { fileName: null, byteCount: 150_000_001, readBytes: jest.fn() };

    await readImportSource(file, {});

    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('a backup with a damaged start is corrupt, not comma-separated text', async () => {
    const bytes = Buffer.from('XXformat":"pairs-backup","version":1}\n');

    expect(await readFileSource(bytes)).toEqual({ kind: 'corrupt' });
  });
});

describe('share file', () => {
  const text = JSON.stringify({ ...SHARE_FILE, pairs: [{ a: 'Puls', b: 'pulse' }, { a: 'Wunde' }] }, null, 2);

  test('a language tag is reduced to a supported language', async () => {
    expect(await previewFile(text)).toMatchObject({ suggestedLangA: 'de', suggestedLangB: null });
  });

  test('an invalid pair is skipped', async () => {
    expect((await previewFile(text)).skippedRows).toEqual([{ rowNumber: 2, reason: 'empty-b' }]);
  });

  test('text options do not apply', async () => {
    const { options } = await previewFile(text, { delimiter: ',', hasHeader: true, isHtml: true });

    expect(options).toMatchObject({ delimiter: null, rowDelimiter: null, hasHeader: null, isHtml: null });
  });
});

describe('arbitrary input', () => {
  // prettier-ignore
  const syntaxFragment = fc.constantFrom(
    'Puls', '犬', '1', ' ', '\t', ',', ';', '|', '"', '\n', '\r', '\\', ']', '#', '//', '--', '::', '{{c1::', '}}', '<br>',
    '<', '&#', '[sound:', 'Front', 'English', '#separator:', '#tags column:', '#columns:', 'sep=', '*\tname\t',
  );
  const syntaxText = fc.string({ unit: syntaxFragment, maxLength: 40, size: 'max' });

  test('any bytes give a result', async () => {
    const signature = fc.constantFrom('', 'PK\x03\x04', '{"format":"pairs-share",');
    const property = fc.property(signature, fc.uint8Array({ size: 'medium' }), async (prefix, bytes) => {
      expect(await readFileSource(Buffer.concat([Buffer.from(prefix), bytes]))).toHaveProperty('kind');
    });

    await fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test('any text gives a preview with any delimiter', async () => {
    const property = fc.property(syntaxText, fc.option(syntaxFragment), (text, delimiter) => {
      expect(previewResult(readPastedSource(`${text}\nWunde\twound`), { delimiter })).toHaveProperty('pairs');
    });

    await fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
