/** Returns the fraction of `values` that satisfy `predicate`, or 0 if there are no values. */
export function calculateFraction<Value>(
  values: readonly Value[],
  predicate: (value: Value, index: number) => boolean,
): number {
  return values.length === 0 ? 0 : values.filter(predicate).length / values.length;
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
