import { rankVoices } from './rankVoices';

function createVoice(identifier, quality = 'Default') {
  return { identifier, name: identifier, quality, language: 'de-DE' };
}

function rankIdentifiers(voices) {
  return rankVoices(voices).map(({ identifier }) => identifier);
}

test('a voice that needs the network is left out', () => {
  expect(rankIdentifiers([createVoice('de-de-x-deb-network', 'Enhanced')])).toEqual([]);
});

test("Google's local voice precedes its default voice", () => {
  const voices = [createVoice('de-DE-language', 'Enhanced'), createVoice('de-de-x-deb-local')];

  expect(rankIdentifiers(voices)).toEqual(['de-de-x-deb-local', 'de-DE-language']);
});

test("Apple's voices rank from premium to novelty", () => {
  const voices = [
    createVoice('com.apple.speech.synthesis.voice.Bubbles'),
    createVoice('com.apple.eloquence.de-DE.Grandpa'),
    createVoice('com.apple.voice.compact.de-DE.Anna'),
    createVoice('com.apple.voice.enhanced.de-DE.Anna', 'Enhanced'),
    createVoice('com.apple.voice.premium.de-DE.Petra'),
  ];

  expect(rankIdentifiers(voices)).toEqual([
    'com.apple.voice.premium.de-DE.Petra',
    'com.apple.voice.enhanced.de-DE.Anna',
    'com.apple.voice.compact.de-DE.Anna',
    'com.apple.eloquence.de-DE.Grandpa',
    'com.apple.speech.synthesis.voice.Bubbles',
  ]);
});

test('voices of equal rank are ordered by identifier', () => {
  const voices = [createVoice('de-de-x-nfh-local'), createVoice('de-de-x-deb-local')];

  expect(rankIdentifiers(voices)).toEqual(['de-de-x-deb-local', 'de-de-x-nfh-local']);
});
