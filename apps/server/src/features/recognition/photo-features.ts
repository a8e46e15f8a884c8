import { maxBy } from 'es-toolkit';
import type { ConfirmedPhoto } from './meal-analyser';
import type { Probabilities } from './probabilities';

/** Features are a uint32 model ID, then two int8 vectors: the photo's look and its foods. */
const MODEL_ID_BYTES = 4;
const MAX_INT8 = 127;
/** The mean cosine similarity of the two vectors from which an earlier meal is offered. */
const MIN_SIMILARITY = 0.62;

function quantiseVector(values: number[]): number[] {
  const length = Math.hypot(...values);
  return values.map((value) => Math.round((MAX_INT8 * value) / length));
}

export function encodeFeatures(
  modelId: number,
  embedding: Float32Array,
  probabilities: Probabilities,
): Uint8Array {
  const header = Buffer.alloc(MODEL_ID_BYTES);
  header.writeUInt32BE(modelId);
  return Uint8Array.from([
    ...header,
    ...quantiseVector([...embedding]),
    ...quantiseVector([...probabilities.values()].map(Math.sqrt)),
  ]);
}

function isSameModel(first: Uint8Array, second: Uint8Array): boolean {
  return (
    first.length === second.length &&
    first.subarray(0, MODEL_ID_BYTES).every((byte, index) => byte === second[index])
  );
}

function computeSimilarity(first: Uint8Array, second: Uint8Array): number {
  const firstValues = new Int8Array(first.subarray(MODEL_ID_BYTES));
  const secondValues = new Int8Array(second.subarray(MODEL_ID_BYTES));
  const dotProduct = firstValues.reduce(
    (total, value, index) => total + value * (secondValues[index] ?? 0),
    0,
  );
  return dotProduct / (2 * MAX_INT8 ** 2);
}

/** Returns the meal whose photo is closest, the most recent on a tie, or `null` if none is close. */
export function findSimilarMealId(features: Uint8Array, photos: ConfirmedPhoto[]): string | null {
  const matches = photos
    .filter((photo) => isSameModel(features, photo.features))
    .map((photo) => ({ ...photo, similarity: computeSimilarity(features, photo.features) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  return maxBy(matches, ({ similarity }) => similarity)?.mealId ?? null;
}
