import { LANGUAGE_CODES, type LanguageCode } from '../languages/languages';

export type TopicGroup = 'nursing' | 'everyday' | 'advanced' | 'subjects';

/** A topic id is part of the `sourcePackId` that lists store, so it must never change. */
export type TopicId =
  | 'vitalSigns'
  | 'symptomsAndPain'
  | 'medication'
  | 'personalCare'
  | 'mobilityAndAids'
  | 'woundsAndHygiene'
  | 'talkingWithPatients'
  | 'handoverAndEmergencies'
  | 'firstPhrases'
  | 'numbersAndTime'
  | 'people'
  | 'food'
  | 'home'
  | 'gettingAround'
  | 'shopping'
  | 'bodyAndHealth'
  | 'work'
  | 'commonVerbs'
  | 'describingThings'
  | 'natureAndWeather'
  | 'feelingsAndCharacter'
  | 'opinionsAndDebate'
  | 'careerAndBusiness'
  | 'societyAndPolitics'
  | 'scienceAndEnvironment'
  | 'paperworkAndHousing'
  | 'capitals'
  | 'chemicalElements'
  | 'anatomy'
  | 'medicalPrefixes';

/** A level of the Common European Framework of Reference for Languages. */
export type Level = 'A1' | 'A2' | 'B1' | 'B2' | 'C1';

export interface Topic {
  id: TopicId;
  group: TopicGroup;
  /** Null for a subject, which teaches no language. */
  level: Level | null;
  /** Declared here so that listing packs loads no content file. The content tests compare it with the files. */
  pairCount: number;
}

/** In display order. */
export const TOPICS: readonly Topic[] = [
  { id: 'vitalSigns', group: 'nursing', level: 'A2', pairCount: 30 },
  { id: 'symptomsAndPain', group: 'nursing', level: 'B1', pairCount: 30 },
  { id: 'medication', group: 'nursing', level: 'B1', pairCount: 30 },
  { id: 'personalCare', group: 'nursing', level: 'A2', pairCount: 30 },
  { id: 'mobilityAndAids', group: 'nursing', level: 'B1', pairCount: 30 },
  { id: 'woundsAndHygiene', group: 'nursing', level: 'B2', pairCount: 30 },
  { id: 'talkingWithPatients', group: 'nursing', level: 'B1', pairCount: 30 },
  { id: 'handoverAndEmergencies', group: 'nursing', level: 'B2', pairCount: 30 },
  { id: 'firstPhrases', group: 'everyday', level: 'A1', pairCount: 25 },
  { id: 'numbersAndTime', group: 'everyday', level: 'A1', pairCount: 25 },
  { id: 'people', group: 'everyday', level: 'A1', pairCount: 25 },
  { id: 'food', group: 'everyday', level: 'A1', pairCount: 25 },
  { id: 'home', group: 'everyday', level: 'A1', pairCount: 25 },
  { id: 'gettingAround', group: 'everyday', level: 'A1', pairCount: 25 },
  { id: 'shopping', group: 'everyday', level: 'A2', pairCount: 25 },
  { id: 'bodyAndHealth', group: 'everyday', level: 'A2', pairCount: 25 },
  { id: 'work', group: 'everyday', level: 'A2', pairCount: 25 },
  { id: 'commonVerbs', group: 'everyday', level: 'A1', pairCount: 25 },
  { id: 'describingThings', group: 'everyday', level: 'A1', pairCount: 25 },
  { id: 'natureAndWeather', group: 'everyday', level: 'A2', pairCount: 25 },
  { id: 'feelingsAndCharacter', group: 'advanced', level: 'B1', pairCount: 25 },
  { id: 'opinionsAndDebate', group: 'advanced', level: 'C1', pairCount: 25 },
  { id: 'careerAndBusiness', group: 'advanced', level: 'B2', pairCount: 25 },
  { id: 'societyAndPolitics', group: 'advanced', level: 'B2', pairCount: 25 },
  { id: 'scienceAndEnvironment', group: 'advanced', level: 'B2', pairCount: 25 },
  { id: 'paperworkAndHousing', group: 'advanced', level: 'B1', pairCount: 25 },
  { id: 'capitals', group: 'subjects', level: null, pairCount: 30 },
  { id: 'chemicalElements', group: 'subjects', level: null, pairCount: 25 },
  { id: 'anatomy', group: 'subjects', level: null, pairCount: 25 },
  { id: 'medicalPrefixes', group: 'subjects', level: null, pairCount: 30 },
];

// prettier-ignore
const NURSING_LANGUAGES: readonly LanguageCode[] = [
  'ar', 'bg', 'bs', 'de', 'en', 'es', 'fil', 'hi', 'hr', 'ml', 'pl', 'pt', 'ro', 'ru', 'sq', 'sr', 'tr', 'uk', 'vi',
];

/** The languages that have every topic of a group. */
export const LANGUAGES_BY_GROUP: Record<TopicGroup, readonly LanguageCode[]> = {
  nursing: NURSING_LANGUAGES,
  everyday: LANGUAGE_CODES,
  advanced: ['de', 'en', 'es', 'fr', 'it', 'pt'],
  subjects: ['de', 'en'],
};

/** Returns the topics that the term file of `language` contains. */
export function listTermTopics(language: LanguageCode): Topic[] {
  return TOPICS.filter(({ group }) => group !== 'subjects' && LANGUAGES_BY_GROUP[group].includes(language));
}
