/** Returns the index of the first of `sortedValues` that is not less than `value`. */
export function findLowerBound(sortedValues: readonly string[], value: string): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedValues[middle] ?? '') < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
