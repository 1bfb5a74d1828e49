/** Directives stand at the top of a file, so later lines are not examined. */
const MAX_DIRECTIVE_LINE_COUNT = 100;
const MAX_DIRECTIVE_LENGTH = 2000;

const DELIMITER_BY_ANKI_NAME = new Map([
  ['tab', '\t'],
  ['comma', ','],
  ['semicolon', ';'],
  ['space', ' '],
  ['pipe', '|'],
  ['colon', ':'],
]);

const ANKI_HEADER_PATTERN =
  /^"?# ?(separator|html|columns|deck|notetype|tags|if matches|match scope|(?:guid|notetype|deck|tags) column) ?:(.*)$/i;
const LEGACY_ANKI_TAGS_PATTERN = /^tags:[^\t;,]*$/;
const EXCEL_SEPARATOR_PATTERN = /^"?sep=(.)"?[\t;, ]*$/i;
const FLASHCARDS_DELUXE_SETTING_PATTERN = /^\*\t([^\t]+)\t?([^\t]*)/;
const FLASHCARDS_DELUXE_EVIDENCE_PATTERN = /^\*\t(?:name|description|author|tsv)\t|(?:^|\t)Text 1\t/i;
const SPREADSHEET_PADDING_PATTERN = /["\t;, ]+$/;

/** The lines at the top of a text export that describe it. */
export interface Directives {
  /** The text with each directive line emptied, so that row numbers stay those of the file. */
  body: string;
  /** The values of Anki's "#key:value" lines by lower-case key, as written. */
  ankiHeaders: Map<string, string>;
  delimiter?: string;
  listName?: string;
}

/** Returns the value of an Anki header without the empty cells that a spreadsheet appends. */
export function getAnkiHeader({ ankiHeaders }: Pick<Directives, 'ankiHeaders'>, key: string): string | undefined {
  return ankiHeaders.get(key)?.replace(SPREADSHEET_PADDING_PATTERN, '').trim();
}

function findAnkiDelimiter(ankiHeaders: Map<string, string>): string | undefined {
  const name = getAnkiHeader({ ankiHeaders }, 'separator') ?? '';
  if (name.length > 1) return DELIMITER_BY_ANKI_NAME.get(name.toLowerCase());
  // The value is the character itself, which `getAnkiHeader` cannot tell from padding.
  return ankiHeaders.get('separator')?.replaceAll(' ', '')[0];
}

export function extractDirectives(text: string): Directives {
  const lines = text.split('\n', MAX_DIRECTIVE_LINE_COUNT);
  const isFlashcardsDeluxe = lines.some((line) =>
    FLASHCARDS_DELUXE_EVIDENCE_PATTERN.test(line.slice(0, MAX_DIRECTIVE_LENGTH)),
  );
  const ankiHeaders = new Map<string, string>();
  let delimiter: string | undefined;
  let listName: string | undefined;
  let directiveLineCount = 0;

  for (const [lineIndex, line] of lines.entries()) {
    if (line.length > MAX_DIRECTIVE_LENGTH) break;
    const [, ankiKey, ankiValue = ''] = ANKI_HEADER_PATTERN.exec(line) ?? [];
    const [, excelDelimiter] = EXCEL_SEPARATOR_PATTERN.exec(line) ?? [];
    const [, settingKey, settingValue] = FLASHCARDS_DELUXE_SETTING_PATTERN.exec(isFlashcardsDeluxe ? line : '') ?? [];
    if (ankiKey) ankiHeaders.set(ankiKey.toLowerCase(), ankiValue);
    if (excelDelimiter) delimiter = excelDelimiter;
    if (settingKey === 'name') listName = settingValue;

    const isDirective = Boolean(ankiKey ?? excelDelimiter ?? settingKey) || LEGACY_ANKI_TAGS_PATTERN.test(line);
    if (isDirective) directiveLineCount = lineIndex + 1;
    else if (line.trim() !== '' && !line.startsWith('#')) break;
  }

  const directiveLength = lines.slice(0, directiveLineCount).reduce((length, line) => length + line.length + 1, 0);
  const body = '\n'.repeat(directiveLineCount) + text.slice(directiveLength);
  return { body, ankiHeaders, delimiter: delimiter ?? findAnkiDelimiter(ankiHeaders), listName };
}
