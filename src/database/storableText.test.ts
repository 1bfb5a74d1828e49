import { createStorableText } from './storableText';

test.each([
  ['a NUL', 'a\0b'],
  ['a lone high surrogate', 'a\ud83db'],
  ['a lone low surrogate', 'a\ude00b'],
])('%s becomes the replacement character', (_description, text) => {
  expect(createStorableText(text)).toBe('a\ufffdb');
});

test('a surrogate pair is kept', () => {
  expect(createStorableText('🌡 𠮷')).toBe('🌡 𠮷');
});
