export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 if `values` is empty. */
export function getMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : getSum(values) / values.length;
}

/** Returns the upper median, or 0 if `values` is empty. */
export function getMedian(values: readonly number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}
