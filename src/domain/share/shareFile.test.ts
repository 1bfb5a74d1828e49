import * as fc from 'fast-check';

import { parseShareFile, serializeShareFile } from './shareFile';

const LIST = { id: 'list-1', name: 'Station', langA: 'de', langB: null, direction: 'BA' };
const PAIRS = [{ id: 'pair-1', a: 'Puls', b: 'pulse', note: null, box: 4, dueAt: '2027-01-01', lastResult: 'WRONG' }];

test('a share file holds no progress', () => {
  expect(serializeShareFile(LIST, PAIRS)).toBe(
    '{"format":"pairs-share","version":1,"name":"Station","langA":"de","langB":null,"pairs":[{"a":"Puls","b":"pulse"}]}',
  );
});

test.each([
  ['null', 'foreign'],
  ['{"format":"other","version":2}', 'foreign'],
  ['{"format":"pairs-share","version":2,"cards":{}}', 'newer-version'],
  ['{"format":"pairs-share","version":1}', 'corrupt'],
  ['{"format":"pairs-share","version":1,"pairs":[{"a":[],"b":"pulse"}]}', 'corrupt'],
])('%s is %s', (json, kind) => {
  expect(parseShareFile(json).kind).toBe(kind);
});

test('a share file truncated anywhere is corrupt', async () => {
  const json = serializeShareFile(LIST, PAIRS);
  const property = fc.property(fc.nat(json.length - 1), (length) => {
    expect(parseShareFile(json.slice(0, length))).toEqual({ kind: 'corrupt' });
  });

  await fc.assert(property, { seed: 1 });
});
