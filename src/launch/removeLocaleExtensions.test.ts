import { removeLocaleExtensions } from './removeLocaleExtensions';

test.each([
  ['de-DE-u-fw-mon-mu-celsius', 'de-DE'],
  ['zh-Hant-TW-u-nu-hanidec', 'zh-Hant-TW'],
  ['ar-u-nu-latn', 'ar'],
  ['en-US-x-lvariant-POSIX', 'en-US'],
])('%s is shortened to %s', (languageTag, expectedTag) => {
  expect(removeLocaleExtensions(languageTag)).toBe(expectedTag);
});

test.each(['de', 'en-GB', 'es-419', 'sr-Latn-RS'])('%s is unchanged', (languageTag) => {
  expect(removeLocaleExtensions(languageTag)).toBe(languageTag);
});
