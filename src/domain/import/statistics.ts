/** Returns the fraction of `values` that satisfy `predicate`, or 0 if there are no values. */
export function calculateFraction<Value>(
  values: readonly Value[],
  predicate: (value: Value, index: number) => boolean,
): number {
  return values.length === 0 ? 0 : values.filter(predicate).length / values.length;
}

export function calculateMatchFraction(values: readonly string[], pattern: RegExp): number {
  // Unlike `test`, `search` keeps no state in a pattern with the g flag.
  return calculateFraction(values, (value) => value.search(pattern) !== -1);
}

/** Of equally frequent values, returns the one that reaches that count first. */
export function findMostFrequent<Value>(values: readonly Value[]): Value | undefined {
  const countByValue = new Map<Value, number>();
  let mostFrequent: Value | undefined;
  let maxCount = 0;
  for (const value of values) {
    const count = (countByValue.get(value) ?? 0) + 1;
    countByValue.set(value, count);
    if (count > maxCount) {
      mostFrequent = value;
      maxCount = count;
    }
  }
  return mostFrequent;
}

/** Whether at least half of `numbers` after the first exceed their predecessor by 1. */
export function isMostlyConsecutive(numbers: readonly number[]): boolean {
  return calculateFraction(numbers.slice(1), (number, index) => number - 1 === numbers[index]) >= 0.5;
}
