import { containsCloze } from '../anki/cloze';

const SAMPLE_LENGTH = 16_000;
const MAX_SAMPLE_LINE_COUNT = 200;

const QUOTED_FIELD_PATTERN = /(^|[\t;,|]) ?"[^"]*(?:""[^"]*)*" ?(?=[\t;,|]|$)/gm;
const MARKUP_PATTERN =
  /<\/\w+>|<\w+ [^<>\t\n]*>|<(?:[biup]|br\/?|div|li|span)>|&(?:nbsp|amp|lt|gt|quot|#\w+);|\{\{c\d+::[^\t\n}]*|\[sound:|:\/\//g;
const NON_DATA_LINE_PATTERN = /^(?:# |\/\/|[\s;,|:=-]*$)/;
const SENTENCE_PUNCTUATION_PATTERN = /, |[-–—:=]/g;
const BLANK_LINES_PATTERN = /\n{2,}/;

export interface TextSample {
  text: string;
  isTruncated: boolean;
}

/** Returns the start of `text` without quoted fields and markup, whose punctuation is not a delimiter. */
export function createSample(text: string): TextSample {
  const start = text.slice(0, SAMPLE_LENGTH);
  const plainText = start.replace(QUOTED_FIELD_PATTERN, '$1field').replace(MARKUP_PATTERN, 'markup');
  return {
    // A cloze note is a sentence that needs no second column.
    text: containsCloze(start) ? plainText.replace(SENTENCE_PUNCTUATION_PATTERN, '') : plainText,
    isTruncated: text.length > SAMPLE_LENGTH,
  };
}

/** Splits the sample into records, leaving out blank ones and one that the end of the sample may have cut. */
export function splitSample({ text, isTruncated }: TextSample, rowDelimiter: string | RegExp): string[] {
  const records = text.split(rowDelimiter);
  if (isTruncated && records.length > 1) records.pop();
  return records.filter((record) => !NON_DATA_LINE_PATTERN.test(record)).slice(0, MAX_SAMPLE_LINE_COUNT);
}

export function hasOnlyTwoLineBlocks(sample: TextSample): boolean {
  const blocks = splitSample(sample, BLANK_LINES_PATTERN);
  return blocks.length > 1 && blocks.every((block) => block.trim().split('\n').length === 2);
}
