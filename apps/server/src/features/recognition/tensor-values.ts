import { range } from 'es-toolkit';

/** A tensor as plain data, which can cross a thread boundary. */
export interface TensorValue {
  data: Float32Array | Uint8Array;
  dims: readonly number[];
}
export type TensorValues = Record<string, TensorValue>;

export function getTensor(tensors: TensorValues, name: string): TensorValue {
  const tensor = tensors[name];
  if (!tensor) throw new Error(`Missing tensor "${name}"`);
  return tensor;
}

export function stackRows(rows: readonly Float32Array[]): TensorValue & { data: Float32Array } {
  const columnCount = rows[0]?.length ?? 0;
  const data = new Float32Array(rows.length * columnCount);
  rows.forEach((row, index) => data.set(row, index * columnCount));
  return { data, dims: [rows.length, columnCount] };
}

export function splitRows({ data, dims }: TensorValue): Float32Array[] {
  const [rowCount = 0, columnCount = 0] = dims;
  return range(rowCount).map(
    (index) => new Float32Array(data.subarray(index * columnCount, (index + 1) * columnCount)),
  );
}
