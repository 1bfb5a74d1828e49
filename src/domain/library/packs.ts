import type { LanguageCode } from '../languages/languages';
import { findLanguageCode } from '../languages/languageTags';
import { isTranslationList, type ListDraft } from '../lists/list';
import type { PairDraft } from '../lists/pair';
import { normalizeSearchText } from '../lists/searchText';

import { loadQuestionFile, loadTermFile } from './contentFiles';
import {
  LANGUAGES_BY_GROUP,
  type Level,
  listTermTopics,
  type Topic,
  type TopicGroup,
  type TopicId,
  TOPICS,
} from './topics';

const PACK_ID_SEPARATOR = '-';
const FALLBACK_SUBJECT_LANGUAGE = 'en';

export interface PackSummary {
  /** For example "vitalSigns-de-ro". Lists store it as `sourcePackId`, so its format must never change. */
  id: string;
  topicId: TopicId;
  group: TopicGroup;
  /** Null for a subject pack. */
  level: Level | null;
  pairCount: number;
  /** The language being learned. A subject pack has the same language on both sides. */
  langA: LanguageCode;
  langB: LanguageCode;
}

/** Returns the packs for two languages in display order. Loads no content file. */
export function listPacks(learningLanguage: LanguageCode, spokenLanguage: LanguageCode): PackSummary[] {
  return [
    ...listTranslationPacks(learningLanguage, spokenLanguage),
    ...selectSubjectLanguages(learningLanguage, spokenLanguage).flatMap(listSubjectPacks),
  ];
}

/** Returns null if `packId` names no pack. Loads no content file. */
export function findPack(packId: string): PackSummary | null {
  const [, languageTagA = '', languageTagB = ''] = packId.split(PACK_ID_SEPARATOR);
  const langA = findLanguageCode(languageTagA);
  const langB = findLanguageCode(languageTagB);
  if (!langA || !langB) return null;
  return listPacks(langA, langB).find((pack) => pack.id === packId) ?? null;
}

/** Loads only the content files of `pack.langA` and `pack.langB`. */
export function loadPackPairs(pack: PackSummary): PairDraft[] {
  return isTranslationList(pack) ? loadTranslationPairs(pack) : loadSubjectPairs(pack);
}

/** A translation pack starts as B to A, so that the user speaks the language being learned. */
export function createPackListDraft(pack: PackSummary, name: string): ListDraft {
  return { name, langA: pack.langA, langB: pack.langB, direction: isTranslationList(pack) ? 'BA' : 'AB' };
}

function listTranslationPacks(langA: LanguageCode, langB: LanguageCode): PackSummary[] {
  if (langA === langB) return [];
  return listTermTopics(langA)
    .filter((topic) => LANGUAGES_BY_GROUP[topic.group].includes(langB))
    .map((topic) => createPackSummary(topic, langA, langB));
}

function selectSubjectLanguages(learningLanguage: LanguageCode, spokenLanguage: LanguageCode): LanguageCode[] {
  const chosenLanguages = [...new Set([learningLanguage, spokenLanguage])];
  const availableLanguages = chosenLanguages.filter((language) => LANGUAGES_BY_GROUP.subjects.includes(language));
  return availableLanguages.length > 0 ? availableLanguages : [FALLBACK_SUBJECT_LANGUAGE];
}

function listSubjectPacks(language: LanguageCode): PackSummary[] {
  const subjectTopics = TOPICS.filter((topic) => topic.group === 'subjects');
  return subjectTopics.map((topic) => createPackSummary(topic, language, language));
}

function createPackSummary(topic: Topic, langA: LanguageCode, langB: LanguageCode): PackSummary {
  const id = [topic.id, langA, langB].join(PACK_ID_SEPARATOR);
  return { id, topicId: topic.id, group: topic.group, level: topic.level, pairCount: topic.pairCount, langA, langB };
}

function loadTranslationPairs({ topicId, langA, langB }: PackSummary): PairDraft[] {
  const termsA = loadTopicTerms(topicId, langA);
  const termsB = loadTopicTerms(topicId, langB);
  return Object.entries(termsA).map(([conceptId, a]) => {
    const b = termsB[conceptId];
    if (!b) throw new Error(`term file "${langB}" has no concept "${conceptId}" in topic "${topicId}"`);
    return { a, b, note: null };
  });
}

function loadTopicTerms(topicId: TopicId, language: LanguageCode): Record<string, string> {
  const terms = loadTermFile(language)[topicId];
  if (!terms) throw new Error(`term file "${language}" has no topic "${topicId}"`);
  return terms;
}

function loadSubjectPairs({ topicId, langA }: PackSummary): PairDraft[] {
  const questions = loadQuestionFile(langA)[topicId];
  if (!questions) throw new Error(`question file "${langA}" has no topic "${topicId}"`);
  return questions.map(({ question, answer }) => ({ a: question, b: answer, note: null }));
}

/** Returns the normalized text in which a search looks for `pack`: its translated `titles` and its terms. */
export function createPackSearchText(pack: PackSummary, titles: string[]): string {
  const terms = loadPackPairs(pack).flatMap(({ a, b }) => [a, b]);
  return normalizeSearchText([...titles, ...terms].join('\n'));
}
