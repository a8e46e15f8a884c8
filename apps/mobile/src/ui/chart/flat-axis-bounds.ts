/**
 * Returns bounds that centre `values` when they differ by less than `minInterval`, or else `null`.
 * ECharts would draw such values along an edge, and equal weights on an axis from 20 to 120.
 */
export function getFlatAxisBounds(
  values: number[],
  minInterval: number,
): { min: number; max: number } | null {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  if (values.length === 0 || highest - lowest >= minInterval) return null;
  const middleTick = Math.round((lowest + highest) / 2 / minInterval) * minInterval;
  return { min: Math.max(middleTick - minInterval, 0), max: middleTick + minInterval };
}
