import * as v from 'valibot';

import { findLanguageCode } from '../languages/languageTags';
import type { List } from '../lists/list';
import type { PairDraft } from '../lists/pair';

export const SHARE_FILE_MIME_TYPE = 'application/json';

const SHARE_FORMAT = 'pairs-share';
const SHARE_VERSION = 1;

/** The fields of a list that are shared. */
export type SharedList = Pick<List, 'name' | 'langA' | 'langB'>;

const formatSchema = v.object({ format: v.literal(SHARE_FORMAT) });

const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(SHARE_VERSION)) });

const languageSchema = v.pipe(v.nullish(v.string(), ''), v.transform(findLanguageCode));

// Lengths are left to the import preview, which skips one invalid pair instead of refusing the file.
const textSchema = v.nullish(v.string(), '');

const shareFileSchema = v.object({
  version: v.literal(SHARE_VERSION),
  name: textSchema,
  langA: languageSchema,
  langB: languageSchema,
  pairs: v.array(v.object({ a: textSchema, b: textSchema, note: textSchema })),
});
export type ShareFile = v.InferOutput<typeof shareFileSchema>;

export type ShareFileResult =
  | { kind: 'share-file'; shareFile: ShareFile }
  | { kind: 'newer-version'; version: number }
  /** Intact data of another format. */
  | { kind: 'foreign' }
  | { kind: 'corrupt' };

export function serializeShareFile({ name, langA, langB }: SharedList, pairs: readonly PairDraft[]): string {
  return JSON.stringify({
    format: SHARE_FORMAT,
    version: SHARE_VERSION,
    name,
    langA,
    langB,
    // Each field is named, because callers pass stored pairs, whose progress must not be shared.
    pairs: pairs.map(({ a, b, note }) => ({ a, b, note: note ?? undefined })),
  });
}

export function parseShareFile(json: string): ShareFileResult {
  const parsedJson = v.safeParse(v.pipe(v.string(), v.parseJson()), json);
  if (!parsedJson.success) return { kind: 'corrupt' };
  const content = parsedJson.output;
  if (!v.is(formatSchema, content)) return { kind: 'foreign' };
  if (v.is(newerVersionSchema, content)) return { kind: 'newer-version', version: content.version };
  const result = v.safeParse(shareFileSchema, content, { abortEarly: true });
  return result.success ? { kind: 'share-file', shareFile: result.output } : { kind: 'corrupt' };
}
