const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036f]/g;

/** Removes the differences that a search ignores: "ubergabe" finds "Übergabe". */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(LATIN_DIACRITIC_PATTERN, '').toLowerCase().trim();
}

export function matchesSearch(text: string, searchQuery: string): boolean {
  return normalizeSearchText(text).includes(normalizeSearchText(searchQuery));
}
