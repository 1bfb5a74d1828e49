// To check one language: npx jest --selectProjects node -t 'language pl:' -- contentGrading
import { gradeResponse } from '../grading/gradeResponse';
import { parseCardText } from '../grading/parseCardText';
import { LANGUAGE_CODES } from '../languages/languages';

import { loadQuestionFile, loadTermFile } from './contentFiles';
import { LANGUAGES_BY_GROUP } from './topics';

/** Terms of one topic that are pronounced alike, so that no recognizer can distinguish them. */
const HOMOPHONES_BY_LANGUAGE = { ca: ['beure', 'veure'] };

function isSpeechTextAccepted(cardText, request) {
  const { speechText } = parseCardText(cardText, request);
  return gradeResponse({ ...request, transcripts: [speechText] }) === 'CORRECT';
}

/** Returns the `packAnswers` that do not accept their own speech text. */
function findFalseRejections(packAnswers, options) {
  return packAnswers.filter((answer, index) => {
    const otherAnswers = packAnswers.toSpliced(index, 1);
    return !isSpeechTextAccepted(answer, { ...options, expectedAnswers: [answer], otherAnswers });
  });
}

/**
 * Returns the `packAnswers` whose speech text another answer accepts. A response is correct if any of
 * `expectedAnswers` accepts it, so one request covers the rest of the pack.
 */
function findFalseAcceptances(packAnswers, options) {
  return packAnswers.filter((answer, index) => {
    const expectedAnswers = packAnswers.toSpliced(index, 1);
    return isSpeechTextAccepted(answer, { ...options, expectedAnswers, otherAnswers: [answer] });
  });
}

describe.each(LANGUAGE_CODES)('terms of language %s:', (language) => {
  const options = { language, isTranslation: true };
  const termsByTopic = Object.values(loadTermFile(language)).map((termsByConcept) => Object.values(termsByConcept));
  const homophones = HOMOPHONES_BY_LANGUAGE[language] ?? [];

  test('every term accepts its own speech text', () => {
    expect(termsByTopic.flatMap((terms) => findFalseRejections(terms, options))).toEqual([]);
  });

  test('only a homophone is accepted for another term of its topic', () => {
    expect(termsByTopic.flatMap((terms) => findFalseAcceptances(terms, options))).toEqual(homophones);
  });
});

describe.each(LANGUAGES_BY_GROUP.subjects)('questions of language %s:', (language) => {
  const options = { language, isTranslation: false };
  const answersByTopic = Object.values(loadQuestionFile(language)).map((entries) =>
    entries.map(({ answer }) => answer),
  );

  test('every answer accepts its own speech text', () => {
    expect(answersByTopic.flatMap((answers) => findFalseRejections(answers, options))).toEqual([]);
  });

  test('no answer is accepted for another question of its topic', () => {
    expect(answersByTopic.flatMap((answers) => findFalseAcceptances(answers, options))).toEqual([]);
  });
});
