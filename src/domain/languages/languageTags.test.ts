import { findLanguageCode, getPrimarySubtag } from './languageTags';

test.each([
  ['de-DE', 'de'],
  ['de_AT', 'de'],
  ['iw-IL', 'he'],
  ['in_ID', 'id'],
  ['no', 'nb'],
  ['tl-PH', 'fil'],
  ['cmn-Hans-CN', 'zh'],
  ['ar-001', 'ar'],
])('the primary subtag of %s is %s', (languageTag, expectedSubtag) => {
  expect(getPrimarySubtag(languageTag)).toBe(expectedSubtag);
});

test.each(['zh-HK', 'yue-HK'])('Cantonese (%s) does not match Mandarin', (languageTag) => {
  expect(findLanguageCode(languageTag)).toBeNull();
});
