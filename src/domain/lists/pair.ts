import * as v from 'valibot';

export const MAX_SIDE_LENGTH = 200;
export const MAX_NOTE_LENGTH = 300;

const sideSchema = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_SIDE_LENGTH));

const noteSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_NOTE_LENGTH),
  v.transform((note) => note || null),
);

/** The fields of a pair that the user writes. */
export const pairDraftSchema = v.object({ a: sideSchema, b: sideSchema, note: v.nullable(noteSchema) });
export type PairDraft = v.InferOutput<typeof pairDraftSchema>;

export const LAST_RESULTS = ['CORRECT', 'WRONG', 'NONE'] as const;
export type LastResult = (typeof LAST_RESULTS)[number];

export interface Pair extends PairDraft {
  id: string;
  listId: string;
  position: number;
  /** The Leitner box, 0 to 5. A pair in box 0 has never been graded. */
  box: number;
  dueAt: string;
  lastResult: LastResult;
}

/** Two pairs with the same key are duplicates. */
export function createPairKey({ a, b }: PairDraft): string {
  return JSON.stringify([a, b]).normalize();
}
