import type { LanguageCode } from '../../languages/languages';
import { extractCellText } from '../cellText';
import type { CellFormat, ColumnMapping, TableRow } from '../importTable';
import { calculateMatchFraction } from '../statistics';

import { isArticle } from './articles';
import type { ColumnProfile } from './profileColumns';

/** Low, because a word list also has verbs and adjectives. */
const MIN_CAPITALIZED_FRACTION = 0.3;

const CAPITALIZED_PATTERN = /^\p{Lu}/u;
const TRAILING_APOSTROPHE_PATTERN = /['’]$/;

interface ArticleMapping {
  articleColumn: number;
  nounColumn: number;
  language: LanguageCode;
}

function canHoldNouns(side: ColumnProfile, language: LanguageCode): boolean {
  if (side.language !== null) return side.language === language;
  if (language !== 'de') return true;
  return calculateMatchFraction(side.values, CAPITALIZED_PATTERN) >= MIN_CAPITALIZED_FRACTION;
}

function findNounSide(
  sides: ColumnProfile[],
  articleColumn: number,
  language: LanguageCode,
): ColumnProfile | undefined {
  const candidates = sides.filter((side) => canHoldNouns(side, language));
  const namedSide = candidates.find((side) => side.language === language);
  if (namedSide) return namedSide;
  // Between two candidates, the article could belong to either: "perro, el, dog" or "dog, el, perro".
  const [firstCandidate] = candidates;
  return candidates.length === 1 || firstCandidate?.index === articleColumn + 1 ? firstCandidate : undefined;
}

/** Returns null unless a column that `mapping` does not use holds articles that clearly belong to one side. */
export function findArticleMapping(columns: ColumnProfile[], mapping: ColumnMapping): ArticleMapping | null {
  const sides = columns.filter(({ index }) => index === mapping.columnA || index === mapping.columnB);
  const articles = columns.find(({ role }) => role === 'article');
  if (!articles?.language || sides.includes(articles) || articles.index === mapping.noteColumn) return null;
  const nouns = findNounSide(sides, articles.index, articles.language);
  return nouns ? { articleColumn: articles.index, nounColumn: nouns.index, language: articles.language } : null;
}

/** Turns the cells "der" and "Puls" into the side "der Puls", so that the gender is spoken and graded. */
export function prependArticles(
  rows: TableRow[],
  { articleColumn, nounColumn, language }: ArticleMapping,
  cellFormat: CellFormat,
): TableRow[] {
  if (cellFormat === 'verbatim') return rows;
  return rows.map((row) => {
    const article = extractCellText(row.cells[articleColumn], cellFormat);
    const noun = extractCellText(row.cells[nounColumn], cellFormat);
    const prefix = TRAILING_APOSTROPHE_PATTERN.test(article) ? article : `${article} `;
    const hasArticle = noun.toLowerCase().startsWith(prefix.toLowerCase());
    if (noun === '' || hasArticle || !isArticle(article, language)) return row;
    return { ...row, cells: row.cells.map((cell, column) => (column === nounColumn ? prefix + cell.trim() : cell)) };
  });
}
