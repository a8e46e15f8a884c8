/** A tensor as plain data, which can cross a thread boundary. */
export interface TensorValue {
  data: Float32Array | Uint8Array;
  dims: readonly number[];
}
export type TensorValues = Record<string, TensorValue>;

export function getFloats(values: TensorValues, name: string): Float32Array {
  const data = values[name]?.data;
  if (data instanceof Float32Array) return data;
  throw new Error(`Missing float32 tensor "${name}"`);
}
