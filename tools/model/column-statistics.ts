export interface ColumnStatistics {
  means: Float32Array;
  deviations: Float32Array;
}

export function computeColumnStatistics(rows: readonly Float32Array[]): ColumnStatistics {
  const sums = new Float64Array(rows[0]?.length ?? 0);
  const squareSums = new Float64Array(sums.length);
  for (const row of rows) {
    for (let index = 0; index < row.length; index++) {
      const value = row[index] ?? 0;
      sums[index] = (sums[index] ?? 0) + value;
      squareSums[index] = (squareSums[index] ?? 0) + value * value;
    }
  }
  const means = Float32Array.from(sums, (total) => total / rows.length);
  const deviations = means.map((mean, index) =>
    Math.sqrt(Math.max(0, (squareSums[index] ?? 0) / rows.length - mean ** 2)),
  );
  return { means, deviations };
}
