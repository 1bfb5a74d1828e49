import * as fc from 'fast-check';

import { formatReference, generateReference, parseReference } from './reference';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };
const CANONICAL_REFERENCE_OR_EMPTY = /^([0-9A-HJKMNP-TV-Z]{20})?$/;

test('each of the 100 bits of a reference comes from the random source', () => {
  const reference = generateReference((byteCount) => new Uint8Array(byteCount).fill(0xff));

  expect(reference).toBe('ZZZZZZZZZZZZZZZZZZZZ');
});

test('a reference is displayed in groups of four', () => {
  expect(formatReference('7K3MQ0ZD1XV8HW4TB9RC')).toBe('7K3M-Q0ZD-1XV8-HW4T-B9RC');
});

test.each([
  ['lower case', '7k3mq0zd1xv8hw4tb9rc'],
  ['white space', ' 7K3M Q0ZD\t1XV8\u00a0HW4T B9RC\n'],
  ['typographic dashes', '7K3M–Q0ZD—1XV8‑HW4T−B9RC'],
  ['invisible characters', '\u200e7K3M\u200bQ0ZD\u00ad1XV8HW4TB9RC'],
  ['surrounding punctuation', '„7K3M-Q0ZD-1XV8-HW4T-B9RC“.'],
  ['full-width characters', '７Ｋ３Ｍ-Q0ZD-1XV8-HW4T-B9RC'],
  ['O for 0', '7K3M-QOZD-1XV8-HW4T-B9RC'],
  ['I for 1', '7K3M-Q0ZD-IXV8-HW4T-B9RC'],
  ['l for 1', '7K3M-Q0ZD-lXV8-HW4T-B9RC'],
  ['U for V', '7K3M-Q0ZD-1XU8-HW4T-B9RC'],
])('a reference typed with %s is parsed', (_description, text) => {
  expect(parseReference(text)).toBe('7K3MQ0ZD1XV8HW4TB9RC');
});

test.each([
  ['no characters', ''],
  ['a missing character', '7K3M-Q0ZD-1XV8-HW4T-B9R'],
  ['an extra character', '7K3M-Q0ZD-1XV8-HW4T-B9RCC'],
  ['a letter of another script', '7K3M-Q0ZD-1XV8-HW4T-B9RЖ'],
])('text with %s is not a reference', (_description, text) => {
  expect(parseReference(text)).toBeNull();
});

test('every displayed reference parses to itself', async () => {
  const property = fc.property(fc.uint8Array({ minLength: 13, maxLength: 13 }), (randomBytes) => {
    const reference = generateReference(() => randomBytes);

    expect(parseReference(formatReference(reference))).toBe(reference);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});

test('any text parses to a canonical reference or to null', async () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 3 }), (suffix) => {
    expect(parseReference(`7K3MQ0ZD1XV8HW4TB9R${suffix}`) ?? '').toMatch(CANONICAL_REFERENCE_OR_EMPTY);
  });

  await fc.assert(property, PROPERTY_OPTIONS);
});
