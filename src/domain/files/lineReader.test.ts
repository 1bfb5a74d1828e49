import { createMemoryFile } from '../../../dev/fakes/memoryFile';

import { createLineReader } from './lineReader';

const MAX_LINE_BYTES = 4;

const createReader = (text) => createLineReader(createMemoryFile(Buffer.from(text)), MAX_LINE_BYTES);

async function readAllLines(text) {
  const { readLine, isAtEnd } = createReader(text);
  const lines = [];
  while (!isAtEnd()) lines.push(new TextDecoder().decode(await readLine()));
  return lines;
}

test.each([
  ['several lines in one read', ['a\n', 'b\n']],
  ['a line that crosses the end of a read', ['ab\n', 'ß\n']],
  ['a line of the maximum length', ['abc\n']],
  ['an empty line', ['a\n', '\n', 'b\n']],
])('reads %s', async (_description, lines) => {
  expect(await readAllLines(lines.join(''))).toEqual(lines);
});

test.each([
  ['above the maximum length', 'abcd\n'],
  ['without a line feed', 'ab'],
  ['past the end of the file', ''],
])('rejects a line %s', async (_description, text) => {
  await expect(createReader(text).readLine()).rejects.toThrow('no line feed within 4 bytes of offset 0');
});
