// To check one language: npx jest --selectProjects node -t 'language pl:' -- contentFiles
import { LANGUAGE_CODES } from '../languages/languages';
import { MAX_SIDE_LENGTH } from '../lists/pair';

import { loadQuestionFile, loadTermFile } from './contentFiles';
import { LANGUAGES_BY_GROUP, listTermTopics, TOPICS } from './topics';

const LATIN_LETTER_PATTERN = /\p{Script=Latin}/u;
const CYRILLIC_LETTER_PATTERN = /\p{Script_Extensions=Cyrillic}/u;
const NON_LATIN_LETTER_PATTERN_BY_LANGUAGE = {
  ar: /\p{Script=Arabic}/u,
  bg: CYRILLIC_LETTER_PATTERN,
  el: /\p{Script=Greek}/u,
  he: /\p{Script=Hebrew}/u,
  hi: /\p{Script=Devanagari}/u,
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script_Extensions=Katakana}]/u,
  ko: /\p{Script=Hangul}/u,
  ml: /\p{Script=Malayalam}/u,
  ru: CYRILLIC_LETTER_PATTERN,
  sr: CYRILLIC_LETTER_PATTERN,
  th: /\p{Script=Thai}/u,
  uk: CYRILLIC_LETTER_PATTERN,
  zh: /\p{Script=Han}/u,
};

const LETTER_PATTERN = /\p{Letter}/gu;
const HINT_OR_READING_PATTERN = /\(.*?\)|\[.*?\]/g;
const PUNCTUATION_OR_SPACE_PATTERN = /[\p{Punctuation}\s]/gu;
const SLASH_ELLIPSIS_OR_DIGIT_PATTERN = /\/|\.\.\.|…|\p{Decimal_Number}/u;
const FULLWIDTH_OR_ARABIC_SEMICOLON_PATTERN = /[\uFF1B\u061B]/;
const KANJI_PATTERN = /\p{Script=Han}/u;
const KANJI_RUN_WITH_READING_PATTERN = /\p{Script=Han}+\[[\p{Script=Hiragana}\p{Script=Katakana}ー]+\]/gu;

function isInLanguageScript(text, language) {
  const letterPattern = NON_LATIN_LETTER_PATTERN_BY_LANGUAGE[language] ?? LATIN_LETTER_PATTERN;
  const letters = text.match(LETTER_PATTERN);
  return letters !== null && letters.every((letter) => letterPattern.test(letter));
}

/** Drops hints, which are not spoken, so that they cannot make two entries distinct. */
function listNormalizedSynonyms(text) {
  const synonyms = text.toLowerCase().replace(HINT_OR_READING_PATTERN, '').split(';');
  const normalizedSynonyms = synonyms.map((synonym) => synonym.replace(PUNCTUATION_OR_SPACE_PATTERN, ''));
  // A Greek question ends with ";", which leaves an empty string.
  return [...new Set(normalizedSynonyms)].filter((synonym) => synonym !== '');
}

function findSharedSynonyms(texts) {
  const synonyms = texts.flatMap(listNormalizedSynonyms);
  return synonyms.filter((synonym, index) => synonyms.indexOf(synonym) !== index);
}

/** Returns "topicId.conceptId" for each concept that `termFile` has in the topics `topicIds`. */
function listConceptKeys(termFile, topicIds) {
  return topicIds.flatMap((topicId) => Object.keys(termFile[topicId]).map((conceptId) => `${topicId}.${conceptId}`));
}

test.each(listTermTopics('en'))('topic $id has its declared $pairCount concepts', ({ id, pairCount }) => {
  expect(Object.keys(loadTermFile('en')[id])).toHaveLength(pairCount);
});

describe.each(LANGUAGE_CODES)('terms of language %s:', (language) => {
  const termFile = loadTermFile(language);
  const termsByTopic = Object.values(termFile).map((termsByConcept) => Object.values(termsByConcept));
  const terms = termsByTopic.flat();
  const conceptKeys = listConceptKeys(termFile, Object.keys(termFile));
  const expectedTopicIds = listTermTopics(language).map((topic) => topic.id);
  const expectedConceptKeys = listConceptKeys(loadTermFile('en'), expectedTopicIds);

  test('no concept is missing', () => {
    expect(expectedConceptKeys.filter((key) => !conceptKeys.includes(key))).toEqual([]);
  });

  test('there is no extra concept', () => {
    expect(conceptKeys.filter((key) => !expectedConceptKeys.includes(key))).toEqual([]);
  });

  test('every term is within the length limit', () => {
    expect(terms.filter((term) => term.length > MAX_SIDE_LENGTH)).toEqual([]);
  });

  test('every term is in the script of the language', () => {
    expect(terms.filter((term) => !isInLanguageScript(term, language))).toEqual([]);
  });

  test('no term has a slash, an ellipsis or a digit', () => {
    expect(terms.filter((term) => SLASH_ELLIPSIS_OR_DIGIT_PATTERN.test(term))).toEqual([]);
  });

  test('every semicolon is the ASCII character', () => {
    expect(terms.filter((term) => FULLWIDTH_OR_ARABIC_SEMICOLON_PATTERN.test(term))).toEqual([]);
  });

  test('no two terms of a topic share a synonym', () => {
    expect(termsByTopic.flatMap(findSharedSynonyms)).toEqual([]);
  });
});

test('terms of language ja: every kanji run is followed by its reading', () => {
  const terms = Object.values(loadTermFile('ja')).flatMap((termsByConcept) => Object.values(termsByConcept));

  expect(terms.filter((term) => KANJI_PATTERN.test(term.replace(KANJI_RUN_WITH_READING_PATTERN, '')))).toEqual([]);
});

describe.each(LANGUAGES_BY_GROUP.subjects)('questions of language %s:', (language) => {
  describe.each(TOPICS.filter((topic) => topic.group === 'subjects'))('topic $id', ({ id, pairCount }) => {
    const entries = loadQuestionFile(language)[id];
    const questions = entries.map((entry) => entry.question);
    const answers = entries.map((entry) => entry.answer);
    const sides = [...questions, ...answers];

    test('has its declared pair count', () => {
      expect(entries).toHaveLength(pairCount);
    });

    test('has no side over the length limit', () => {
      expect(sides.filter((side) => side.length > MAX_SIDE_LENGTH)).toEqual([]);
    });

    test('has no slash, ellipsis or digit', () => {
      expect(sides.filter((side) => SLASH_ELLIPSIS_OR_DIGIT_PATTERN.test(side))).toEqual([]);
    });

    test('has no duplicate question', () => {
      expect(findSharedSynonyms(questions)).toEqual([]);
    });

    test('has no two answers that share a synonym', () => {
      expect(findSharedSynonyms(answers)).toEqual([]);
    });
  });
});
