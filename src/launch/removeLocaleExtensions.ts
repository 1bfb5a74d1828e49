const EXTENSION_SUBTAGS_PATTERN = /-[a-z\d]-.*$/i;

/** Android 14 and later append regional preferences to a tag, as in "de-DE-u-fw-mon". No voice or model has such a tag. */
export function removeLocaleExtensions(languageTag: string): string {
  return languageTag.replace(EXTENSION_SUBTAGS_PATTERN, '');
}
