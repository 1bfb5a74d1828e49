interface Differences {
  /** The items of the expected answer that the response lacks. */
  missing: string[];
  /** The items of the response that the expected answer lacks. */
  added: string[];
}

/** Compares two lists without regard to order. An item that occurs twice must be matched twice. */
export function listDifferences(expectedItems: string[], responseItems: string[]): Differences {
  const missing = [];
  const added = [...responseItems];
  for (const item of expectedItems) {
    const index = added.indexOf(item);
    if (index === -1) missing.push(item);
    else added.splice(index, 1);
  }
  return { missing, added };
}

export function hasReplacement(expectedItems: string[], responseItems: string[]): boolean {
  const { missing, added } = listDifferences(expectedItems, responseItems);
  return missing.length > 0 && added.length > 0;
}

export function isSameSequence(expectedItems: string[], responseItems: string[]): boolean {
  return expectedItems.join(' ') === responseItems.join(' ');
}
