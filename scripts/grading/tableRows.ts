/** Groups `[value, key]` entries into rows of the form "value key key ...", which is the format of every table. */
export function formatRows(entries: (readonly [value: string | number, key: string])[]): string[] {
  const keysByValue = new Map<string | number, Set<string>>();
  for (const [value, key] of entries) {
    keysByValue.set(value, (keysByValue.get(value) ?? new Set<string>()).add(key));
  }
  return [...keysByValue].map(([value, keys]) => [value, ...keys].join(' '));
}
