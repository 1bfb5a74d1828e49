import { createHash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

import * as fc from 'fast-check';

import { decodeQrPayload, encodeQrPayload } from './qrPayload';

const LIST = { name: 'Station', langA: 'de', langB: 'en' };
const PAIRS = [
  { a: 'der Puls', b: 'pulse', note: null },
  { a: 'die Dosis', b: '1.5 mg', note: 'zweimal täglich' },
];
const { payload: PAYLOAD } = encodeQrPayload(LIST, PAIRS);
const BASE64_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

function createIncompressiblePairs(pairCount) {
  return Array.from({ length: pairCount }, (_, index) => ({
    a: `${index}`,
    b: createHash('sha256').update(`${index}`).digest('hex'),
    note: null,
  }));
}

function setTrailerField(offsetFromEnd, value) {
  const bytes = Buffer.from(PAYLOAD, 'base64');
  bytes.writeUInt32LE(value, bytes.length - offsetFromEnd);
  return bytes.toString('base64');
}

test('a payload is standard gzip in base64', () => {
  expect(JSON.parse(gunzipSync(Buffer.from(PAYLOAD, 'base64')).toString()).format).toBe('pairs-share');
});

test('a list that needs over 2,500 characters has no payload', () => {
  expect(encodeQrPayload(LIST, createIncompressiblePairs(80))).toEqual({ kind: 'too-long' });
});

describe('the longest payload of a growing list', () => {
  const pairs = createIncompressiblePairs(80);
  const lengths = pairs.map((_, pairCount) => encodeQrPayload(LIST, pairs.slice(0, pairCount)).payload?.length ?? 0);

  test('is within 2,500 characters', () => {
    expect(Math.max(...lengths)).toBeLessThanOrEqual(2500);
  });

  test('comes within 100 characters of the limit', () => {
    expect(Math.max(...lengths)).toBeGreaterThan(2400);
  });
});

test('a long list that compresses well is encoded whole', () => {
  const { payload } = encodeQrPayload(LIST, Array(700).fill(PAIRS[0]));

  expect(decodeQrPayload(payload).shareFile.pairs).toHaveLength(700);
});

test.each([
  ['a link', 'foreign', 'https://example.com'],
  ['other compressed JSON', 'foreign', gzipSync('{"ticket":1}').toString('base64')],
  ['compressed data over the length limit', 'foreign', gzipSync(Buffer.alloc(5e6)).toString('base64')],
  ['a later version', 'newer-version', gzipSync('{"format":"pairs-share","version":2}').toString('base64')],
  ['a wrong checksum', 'corrupt', setTrailerField(8, 1)],
  ['an understated size', 'corrupt', setTrailerField(4, 10)],
  ['a stated size of 4 GB', 'corrupt', setTrailerField(4, 0xffffffff)],
])('a code with %s is %s', (_, kind, payload) => {
  expect(decodeQrPayload(payload).kind).toBe(kind);
});

test('a payload truncated anywhere after its prefix is corrupt', async () => {
  const property = fc.property(fc.integer({ min: 4, max: PAYLOAD.length - 1 }), (length) => {
    expect(decodeQrPayload(PAYLOAD.slice(0, length))).toEqual({ kind: 'corrupt' });
  });

  await fc.assert(property, { seed: 1 });
});

test('a changed character never gives other pairs', async () => {
  const permittedResults = [decodeQrPayload(PAYLOAD), { kind: 'corrupt' }, { kind: 'foreign' }];
  const property = fc.property(fc.nat(PAYLOAD.length - 1), fc.constantFrom(...BASE64_ALPHABET), (index, character) => {
    const changedPayload = PAYLOAD.slice(0, index) + character + PAYLOAD.slice(index + 1);

    expect(permittedResults).toContainEqual(decodeQrPayload(changedPayload));
  });

  await fc.assert(property, { seed: 1, numRuns: 2000 });
});
