import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { readShareFileSource } from '../../src/domain/import/importSource';
import { LANGUAGE_CODES } from '../../src/domain/languages/languages';
import { decodeQrPayload, encodeQrPayload } from '../../src/domain/share/qrPayload';
import { serializeShareFile } from '../../src/domain/share/shareFile';
import { previewFile, previewResult } from '../support/importPreviews';

const VERSION_1_CONTENT = {
  list: { name: 'Ward words', langA: 'de', langB: null },
  pairs: [
    { a: 'die Übergabe, -n', b: 'handover', note: 'um 6 Uhr' },
    { a: 'der Puls', b: 'نبض / 脈拍', note: null },
    { a: 'Fieber', b: '<b>≥ 38 °C</b>  🌡', note: null },
  ],
};

// prettier-ignore
const syntaxFragment = fc.constantFrom(
  '<br>', '&amp;', '  ', '\r\n', '\t', '"', '\\', '\0', '\ufeff', '\ud800', '\u2028```\u2028', '[sound:a.mp3]', '{{c1::a}}',
);
const anyCharacter = fc.string({ unit: 'binary', minLength: 1, maxLength: 1 });
const text = fc
  .string({ unit: fc.oneof(anyCharacter, syntaxFragment), minLength: 1, maxLength: 6 })
  .map((value) => value.trim())
  .filter(Boolean);
const language = fc.constantFrom(null, ...LANGUAGE_CODES);
const sharedContent = fc.record({
  list: fc.record({ name: text, langA: language, langB: language }),
  pairs: fc.uniqueArray(fc.record({ a: text, b: text, note: fc.option(text) }), {
    minLength: 1,
    selector: (pair) => pair.a.normalize('NFC'),
  }),
});

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../fixtures', fileName));
}

function previewPayload(payload) {
  return previewResult(readShareFileSource(decodeQrPayload(payload).shareFile));
}

function getContent({ suggestedName, suggestedLangA, suggestedLangB, pairs }) {
  return { list: { name: suggestedName, langA: suggestedLangA, langB: suggestedLangB }, pairs };
}

test('a version 1 share file opens', async () => {
  expect(getContent(await previewFile(readFixture('share-file-v1.json')))).toEqual(VERSION_1_CONTENT);
});

test('a version 1 QR payload opens', () => {
  expect(getContent(previewPayload(readFixture('qr-payload-v1.txt').toString()))).toEqual(VERSION_1_CONTENT);
});

test('a share file round trip loses nothing', async () => {
  const property = fc.property(sharedContent, async ({ list, pairs }) => {
    expect(getContent(await previewFile(serializeShareFile(list, pairs)))).toEqual({ list, pairs });
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test('a QR round trip loses nothing', async () => {
  const property = fc.property(sharedContent, ({ list, pairs }) => {
    expect(getContent(previewPayload(encodeQrPayload(list, pairs).payload))).toEqual({ list, pairs });
  });

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
