import type { Lexicon } from '../lexicon/getLexicon';

import { normalizeText, type NormalizedText } from './normalizeText';

const MAX_TRANSCRIPT_COUNT = 3;
/** Matches the first "die" of "die die Leber" and the first "liver" of "liver, liver". */
const RESTART_PATTERN = /^([^\d\s,.][^\d,.]{0,199}?)[\s,.]+(?=\1(?:$|[\s,.!?]))/i;

/** Returns the recognizer's alternatives that count, best first. */
export function selectTranscripts(transcripts: readonly string[]): string[] {
  return transcripts.slice(0, MAX_TRANSCRIPT_COUNT).filter((transcript) => transcript.trim() !== '');
}

export function removeFillers(transcript: string, lexicon: Lexicon): string {
  return transcript.trim().replace(lexicon.fillerPattern, '').trim();
}

/** Returns `transcript` as it is, without fillers, and also without a repeated start. A card can contain either. */
export function listResponses(transcript: string, lexicon: Lexicon): NormalizedText[] {
  const fluentText = removeFillers(transcript, lexicon);
  const texts = new Set([transcript.trim(), fluentText, fluentText.replace(RESTART_PATTERN, '')]);
  return [...texts].filter((text) => text !== '').map((text) => normalizeText(text, lexicon));
}
