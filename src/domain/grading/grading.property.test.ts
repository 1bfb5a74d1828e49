import * as fc from 'fast-check';

import { LANGUAGE_CODES } from '../languages/languages';

import { getAnswerKeys } from './getAnswerKeys';
import { gradeResponse } from './gradeResponse';
import { parseCardText } from './parseCardText';

const PARAMETERS = { seed: 4, numRuns: 1000 };
const FRAGMENTS = [...' ,;/()[]-~.?:+%\n\u200b', '1', '05', 'a', 'der', 'to ', 'sb.', 'um', 'zwei', '犬', 'いぬ', '🐶'];

const cardTextArbitrary = fc
  .oneof(fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 20 }), fc.string({ unit: 'binary' }))
  .filter((text) => text.trim() !== '');
const optionsArbitrary = fc.record({
  language: fc.oneof(fc.constantFrom('de', 'en', 'ja', 'sw'), fc.constantFrom(...LANGUAGE_CODES)),
  isTranslation: fc.boolean(),
});

test('the speech text of any card is right for that card', async () => {
  const property = fc.property(cardTextArbitrary, optionsArbitrary, (text, options) => {
    const transcripts = [parseCardText(text, options).speechText];

    expect(gradeResponse({ ...options, expectedAnswers: [text], otherAnswers: [], transcripts })).toBe('CORRECT');
  });

  await fc.assert(property, PARAMETERS);
});

test('the accepted forms of any card are distinct', async () => {
  const property = fc.property(cardTextArbitrary, optionsArbitrary, (text, options) => {
    const { acceptedForms } = parseCardText(text, options);

    expect(acceptedForms).toEqual([...new Set(acceptedForms)]);
  });

  await fc.assert(property, PARAMETERS);
});

test('any card has an answer key that is not empty', async () => {
  const property = fc.property(cardTextArbitrary, optionsArbitrary, (text, options) => {
    expect(getAnswerKeys(text, options)[0]).toBeTruthy();
  });

  await fc.assert(property, PARAMETERS);
});

test('another dose is wrong in any language', async () => {
  const dosesArbitrary = fc.uniqueArray(fc.integer({ min: -20_000, max: 20_000 }), { minLength: 2, maxLength: 2 });
  const property = fc.property(dosesArbitrary, optionsArbitrary, (doses, options) => {
    const [answer, transcript] = doses.map((dose) => `Paracetamol Ibuprofen ${dose / 100} mg`);

    expect(gradeResponse({ ...options, expectedAnswers: [answer], otherAnswers: [], transcripts: [transcript] })).toBe(
      'WRONG',
    );
  });

  await fc.assert(property, PARAMETERS);
});
