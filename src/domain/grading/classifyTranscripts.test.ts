import { classifyTranscripts } from './classifyTranscripts';

const REQUEST = { expectedAnswers: ['der Rollstuhl; zwei Räder'], language: 'de-DE', isTranslation: true };

test.each(['der Rollstuhl', 'äh der Rollstuhl', '2 Räder'])('an accepted form is exact: %j', (transcript) => {
  expect(classifyTranscripts({ ...REQUEST, transcripts: [transcript] })).toBe('exact');
});

test.each(['der', 'ähm der Roll', '2'])('the beginning of an accepted form is incomplete: %j', (transcript) => {
  expect(classifyTranscripts({ ...REQUEST, transcripts: [transcript] })).toBe('incomplete');
});

test('fillers alone are incomplete', () => {
  expect(classifyTranscripts({ ...REQUEST, transcripts: ['Äh, hm...'] })).toBe('incomplete');
});

test('no transcript is incomplete', () => {
  expect(classifyTranscripts({ ...REQUEST, transcripts: [] })).toBe('incomplete');
});

test.each(['das Bett', 'der Rolstuhl'])('any other speech is other: %j', (transcript) => {
  expect(classifyTranscripts({ ...REQUEST, transcripts: [transcript] })).toBe('other');
});
