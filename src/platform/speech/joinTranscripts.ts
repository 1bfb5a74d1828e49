export const MAX_ALTERNATIVE_COUNT = 3;

function startsWithWords(text: string, words: string): boolean {
  return `${text} `.toLowerCase().startsWith(`${words} `.toLowerCase());
}

/**
 * The engines begin a new segment after each final result and each restart.
 * Appends the alternatives of `segment` to the alternatives of the same rank in `previous`. Both are best first.
 */
export function joinTranscripts(previous: string[], segment: string[]): string[] {
  const [bestPrevious] = previous;
  const [bestSegment] = segment;
  if (bestSegment === undefined) return previous;
  // A segment that repeats the previous text is cumulative, or the learner has started over.
  if (bestPrevious === undefined || startsWithWords(bestSegment, bestPrevious)) {
    return segment.slice(0, MAX_ALTERNATIVE_COUNT);
  }
  const alternativeCount = Math.min(Math.max(previous.length, segment.length), MAX_ALTERNATIVE_COUNT);
  return Array.from(
    { length: alternativeCount },
    (_, rank) => `${previous[rank] ?? bestPrevious} ${segment[rank] ?? bestSegment}`,
  );
}
