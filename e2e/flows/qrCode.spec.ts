import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { listPacks, loadPackPairs } from '../../src/domain/library/packs';
import { decodeQrPayload, encodeQrPayload } from '../../src/domain/share/qrPayload';
import { test } from '../support/fixtures';
import { createSampleBackup } from '../support/sampleBackup';
import { WARD_LIST } from '../support/sampleLists';

const NURSING_PAIRS = listPacks('de', 'en').flatMap(loadPackPairs);

/** Takes as many pairs as fit in a code, then lengthens the first pair's note until nothing more fits. */
function createLargestEncodablePairs() {
  const fitsInCode = (pairs) => encodeQrPayload(WARD_LIST.draft, pairs).kind === 'payload';
  const pairCount = NURSING_PAIRS.findIndex((_pair, index) => !fitsInCode(NURSING_PAIRS.slice(0, index + 1)));
  const [firstPair, ...otherPairs] = NURSING_PAIRS.slice(0, pairCount - 1);
  const paddingText = NURSING_PAIRS.slice(pairCount)
    .map(({ a }) => a)
    .join('')
    .replaceAll(' ', '');
  const candidates = Array.from({ length: 300 }, (_candidate, index) => [
    { ...firstPair, note: paddingText.slice(0, index + 1) },
    ...otherPairs,
  ]);
  return candidates.findLast(fitsInCode);
}

async function readRenderedPayload(app, pairs) {
  await app.restoreBackup(await createSampleBackup([{ ...WARD_LIST, pairs }]));
  await app.openList('Ward words');
  await app.pressButton('Share');
  const [barcode] = await readBarcodes(await app.getControl('img', 'QR code').locator('svg').screenshot());
  return barcode.text;
}

// By default the decoder downloads its WebAssembly.
prepareZXingModule({ overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) } });

// The pixel density of a current phone.
test.use({ deviceScaleFactor: 3 });

test('the pixels of the code for 20 pairs decode to those pairs', async ({ app }) => {
  const pairs = NURSING_PAIRS.slice(0, 20);

  const payload = await readRenderedPayload(app, pairs);

  expect(decodeQrPayload(payload).shareFile.pairs).toMatchObject(pairs.map(({ a, b }) => ({ a, b })));
});

test('the pixels of a code at the 2,500-character limit decode to its payload', async ({ app }) => {
  const pairs = createLargestEncodablePairs();

  const payload = await readRenderedPayload(app, pairs);

  expect(payload).toHaveLength(2500);
  expect(payload).toBe(encodeQrPayload(WARD_LIST.draft, pairs).payload);
});
