import { selectRecognitionLocale, selectVoice } from './selectVoice';

const voices = [
  { identifier: 'austrian', locale: 'de-AT' },
  { identifier: 'german', locale: 'de_DE' },
  { identifier: 'british', locale: 'en-GB' },
  { identifier: 'hebrew', locale: 'iw-IL' },
  { identifier: 'cantonese', locale: 'zh-HK' },
];

test('the chosen voice is selected', () => {
  expect(selectVoice({ voices, voiceByLang: { de: 'austrian' } }, 'de').identifier).toBe('austrian');
});

test('a voice of the default region is selected when none is chosen', () => {
  expect(selectVoice({ voices, voiceByLang: {} }, 'de').identifier).toBe('german');
});

test('a chosen voice that is no longer installed is ignored', () => {
  expect(selectVoice({ voices, voiceByLang: { de: 'removed' } }, 'de').identifier).toBe('german');
});

test('another region is selected when the default region has no voice', () => {
  expect(selectVoice({ voices, voiceByLang: {} }, 'en').identifier).toBe('british');
});

test('a voice with a legacy language code is selected', () => {
  expect(selectVoice({ voices, voiceByLang: {} }, 'he').identifier).toBe('hebrew');
});

test.each(['fr', 'zh'])('a voice of another language is never selected for %s', (language) => {
  expect(selectVoice({ voices, voiceByLang: {} }, language)).toBeNull();
});

test('the chosen voice determines the recognition region', () => {
  expect(selectRecognitionLocale({ voices, voiceByLang: { en: 'british' } }, 'en')).toBe('en-GB');
});

test('recognition uses the default region when no voice is chosen', () => {
  expect(selectRecognitionLocale({ voices, voiceByLang: {} }, 'en')).toBe('en-US');
});

test("recognition keeps the region of the phone's locale", () => {
  expect(selectRecognitionLocale({ voices, voiceByLang: {} }, 'en-IN')).toBe('en-IN');
});
