import type { LanguageRules } from '../languages/languageRules';
import type { Lexicon } from '../lexicon/getLexicon';
import { createAlternation } from '../text/termLists';

/** Matches the endings in "der Hund, -e", "der Satz, -ä, e", "das Haus, ¨-er" and "der Lehrer, -". */
const INFLECTION_PATTERN = /, ?(?:[-–¨~]|"-)[-¨"a-zà-ÿа-я()/]*(?:, ?[a-z]{1,2})?(?= ?(?:$|[,;(/]))/g;
const SPACED_INFLECTION_PATTERN = /(?<=[^\d\s]{3}) [-¨][-¨a-zäöü]{1,4}$/;
/** Matches the labels in "chien, m", "lit n.m.", "maison f" and "quick adj.". */
const TRAILING_LABEL_PATTERN =
  /(?<=[^\d\s,]{2})(?:, ?(?:[mfn]|pl|sg)\.?| (?:[ns]\.? ?)?[mf]\.?(?: ?pl\.?)?| (?:[nv]|v\.? ?[ti]r?|pl|sg|adj|adv)\.|,? (?:м|ж|ср|мн)\.)(?=$|[,;])/g;
const LEADING_LABEL_PATTERN = /(?<=^|; )(?:n|v[ti]?|adj|adv|prep|conj)\. /g;
const CASE_LABEL_PATTERN = / ?\+ ?(?:Akk|Dat|Gen|[Ii]nf|[Ss]ubj)\.?(?=$|[,;])/g;
const TRAILING_ARTICLE_PATTERN = /^([^\s,]+), ?([^\s,]+)$/;
const BRACKETED_ARTICLE_PATTERN = /^(\S+) \((\S+)\)$/;
const OPEN_SLOT_PATTERN = /(?<!\d ?)[~〜～](?! ?\d)/g;

/** Removes the endings and labels that a dictionary adds to a headword. */
export function removeGrammarNotes(text: string, isTranslation: boolean): string {
  const headwordText = text.replace(INFLECTION_PATTERN, '').replace(OPEN_SLOT_PATTERN, '');
  if (!isTranslation) return headwordText;
  return headwordText
    .replace(SPACED_INFLECTION_PATTERN, '')
    .replace(TRAILING_LABEL_PATTERN, '')
    .replace(LEADING_LABEL_PATTERN, '')
    .replace(CASE_LABEL_PATTERN, '');
}

/** Writes "Hund, der" as "der Hund", and "huis (het)" as "(het) huis". */
export function moveTrailingArticle(text: string, { articles }: Lexicon): string {
  return text
    .replace(TRAILING_ARTICLE_PATTERN, (match, noun: string, article: string) =>
      articles.has(article) && !articles.has(noun.toLowerCase()) ? `${article} ${noun}` : match,
    )
    .replace(BRACKETED_ARTICLE_PATTERN, (match, noun: string, article: string) =>
      articles.has(article) ? `(${article}) ${noun}` : match,
    );
}

/** Lists "to help sb." as "to help somebody" and "to help". */
export function expandPlaceholders(text: string, { placeholders }: LanguageRules): string[] {
  if (!placeholders) return [text];
  // Matches a placeholder that is a word of its own, with or without its period.
  const placeholderSource = `(?<![^\\s/(])(${createAlternation(Object.keys(placeholders))})\\.?(?![^\\s/),;!?])`;
  const placeholderPattern = new RegExp(placeholderSource, 'g');
  const spokenText = text.replace(placeholderPattern, (match, key: string) => placeholders[key] ?? match);
  if (spokenText === text) return [text];
  const placeholderWithSlashPattern = new RegExp(`${placeholderSource}/?`, 'g');
  return [spokenText, text.replace(placeholderWithSlashPattern, '')];
}
