import * as v from 'valibot';

import { LANGUAGE_CODES } from '../languages/languages';

export const MAX_LIST_NAME_LENGTH = 80;
/** Also the row limit of an import, so that every list can be shared. */
export const MAX_LIST_PAIR_COUNT = 5000;

export const DIRECTIONS = ['AB', 'BA', 'MIXED'] as const;
export type Direction = (typeof DIRECTIONS)[number];

/** The fields of a list that the user edits. A null language is "Other/none". */
export const listDraftSchema = v.object({
  name: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_LIST_NAME_LENGTH)),
  langA: v.nullable(v.picklist(LANGUAGE_CODES)),
  langB: v.nullable(v.picklist(LANGUAGE_CODES)),
  direction: v.picklist(DIRECTIONS),
});
export type ListDraft = v.InferOutput<typeof listDraftSchema>;

export interface List extends ListDraft {
  id: string;
  sourcePackId: string | null;
  /** ISO 8601 in UTC, like every stored time. */
  createdAt: string;
  updatedAt: string;
}

/** A list whose sides have different languages is a translation list; any other is a question-and-answer list. */
export function isTranslationList({ langA, langB }: Pick<List, 'langA' | 'langB'>): boolean {
  return langA !== langB;
}
