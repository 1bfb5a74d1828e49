const CATEGORY_LINE_PATTERN = /^\/\/([^\t\n]*)\t*$/gm;
const HAN_HEADWORD_PATTERN = /^\p{Script=Han}[^\t\n]*\t/mu;
const LINE_BREAK_CODE = '\ueab1';
/** The private-use characters with which Pleco marks bold text, colours and links. */
const FORMATTING_CODE_PATTERN = /[\ueab2-\uecff]/g;

export function isPlecoExport(text: string): boolean {
  const hasPlecoMarkup = text.startsWith('//') || text.includes('\n//') || text.includes(LINE_BREAK_CODE);
  return hasPlecoMarkup && HAN_HEADWORD_PATTERN.test(text);
}

/** Empties the category lines and removes the formatting codes. A single category names the list. */
export function removePlecoMarkup(text: string): { body: string; listName?: string } {
  const categories = [...text.matchAll(CATEGORY_LINE_PATTERN)].map(([, category]) => category);
  const body = text
    .replace(CATEGORY_LINE_PATTERN, '')
    .replaceAll(LINE_BREAK_CODE, ' ')
    .replace(FORMATTING_CODE_PATTERN, '');
  return { body, listName: categories.length === 1 ? categories[0] : undefined };
}
