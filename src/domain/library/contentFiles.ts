import type { LanguageCode } from '../languages/languages';

import type { TopicId } from './topics';

/** Each topic's terms by concept id. A concept has the same id in every language. */
type TermFile = Partial<Record<TopicId, Record<string, string>>>;

type QuestionFile = Partial<Record<TopicId, { question: string; answer: string }[]>>;

// Metro bundles only static paths. A require call inside a function evaluates its file on first use, not at launch.
const TERM_FILE_LOADERS: Record<LanguageCode, () => TermFile> = {
  ar: () => require('../../../assets/packs/terms/ar.json'),
  bg: () => require('../../../assets/packs/terms/bg.json'),
  bs: () => require('../../../assets/packs/terms/bs.json'),
  ca: () => require('../../../assets/packs/terms/ca.json'),
  cs: () => require('../../../assets/packs/terms/cs.json'),
  da: () => require('../../../assets/packs/terms/da.json'),
  de: () => require('../../../assets/packs/terms/de.json'),
  el: () => require('../../../assets/packs/terms/el.json'),
  en: () => require('../../../assets/packs/terms/en.json'),
  es: () => require('../../../assets/packs/terms/es.json'),
  fi: () => require('../../../assets/packs/terms/fi.json'),
  fil: () => require('../../../assets/packs/terms/fil.json'),
  fr: () => require('../../../assets/packs/terms/fr.json'),
  he: () => require('../../../assets/packs/terms/he.json'),
  hi: () => require('../../../assets/packs/terms/hi.json'),
  hr: () => require('../../../assets/packs/terms/hr.json'),
  hu: () => require('../../../assets/packs/terms/hu.json'),
  id: () => require('../../../assets/packs/terms/id.json'),
  it: () => require('../../../assets/packs/terms/it.json'),
  ja: () => require('../../../assets/packs/terms/ja.json'),
  ko: () => require('../../../assets/packs/terms/ko.json'),
  ml: () => require('../../../assets/packs/terms/ml.json'),
  ms: () => require('../../../assets/packs/terms/ms.json'),
  nb: () => require('../../../assets/packs/terms/nb.json'),
  nl: () => require('../../../assets/packs/terms/nl.json'),
  pl: () => require('../../../assets/packs/terms/pl.json'),
  pt: () => require('../../../assets/packs/terms/pt.json'),
  ro: () => require('../../../assets/packs/terms/ro.json'),
  ru: () => require('../../../assets/packs/terms/ru.json'),
  sk: () => require('../../../assets/packs/terms/sk.json'),
  sq: () => require('../../../assets/packs/terms/sq.json'),
  sr: () => require('../../../assets/packs/terms/sr.json'),
  sv: () => require('../../../assets/packs/terms/sv.json'),
  th: () => require('../../../assets/packs/terms/th.json'),
  tr: () => require('../../../assets/packs/terms/tr.json'),
  uk: () => require('../../../assets/packs/terms/uk.json'),
  vi: () => require('../../../assets/packs/terms/vi.json'),
  zh: () => require('../../../assets/packs/terms/zh.json'),
};

const QUESTION_FILE_LOADERS: Partial<Record<LanguageCode, () => QuestionFile>> = {
  de: () => require('../../../assets/packs/questions/de.json'),
  en: () => require('../../../assets/packs/questions/en.json'),
};

export function loadTermFile(language: LanguageCode): TermFile {
  return TERM_FILE_LOADERS[language]();
}

export function loadQuestionFile(language: LanguageCode): QuestionFile {
  const loadFile = QUESTION_FILE_LOADERS[language];
  if (!loadFile) throw new RangeError(`language "${language}" has no question file`);
  return loadFile();
}
