import { maxBy } from 'es-toolkit';
import type { ConfirmedPhoto } from './meal-analyser';
import type { Probabilities } from './probabilities';

/**
 * Stored features start with these bytes, followed by two int8 vectors: the photo's embedding and
 * the square roots of its label probabilities. Neither depends on which heads wrote it, since the
 * embedding has no trained weights and retraining only appends labels. A new backbone or descriptor
 * needs a new header, and a job that recomputes the stored features from their photos.
 */
const FORMAT_HEADER = Buffer.from('ec75fa28', 'hex');
const MAX_INT8 = 127;
/** The mean cosine similarity of the two vectors from which an earlier meal is offered. */
const MIN_SIMILARITY = 0.62;

function quantiseVector(values: number[]): number[] {
  const length = Math.hypot(...values);
  return values.map((value) => Math.round((MAX_INT8 * value) / length));
}

export function encodeFeatures(embedding: Float32Array, probabilities: Probabilities): Uint8Array {
  return Uint8Array.from([
    ...FORMAT_HEADER,
    ...quantiseVector([...embedding]),
    ...quantiseVector([...probabilities.values()].map(Math.sqrt)),
  ]);
}

function hasCurrentFormat(features: Uint8Array): boolean {
  return FORMAT_HEADER.equals(features.subarray(0, FORMAT_HEADER.length));
}

/** A label that only one of the two features has counts as 0 in the other. */
function computeSimilarity(first: Uint8Array, second: Uint8Array): number {
  const firstValues = new Int8Array(first.subarray(FORMAT_HEADER.length));
  const secondValues = new Int8Array(second.subarray(FORMAT_HEADER.length));
  const dotProduct = firstValues.reduce(
    (total, value, index) => total + value * (secondValues[index] ?? 0),
    0,
  );
  return dotProduct / (2 * MAX_INT8 ** 2);
}

/** Returns the meal whose photo is closest, the most recent on a tie, or `null` if none is close. */
export function findSimilarMealId(features: Uint8Array, photos: ConfirmedPhoto[]): string | null {
  const matches = photos
    .filter((photo) => hasCurrentFormat(photo.features))
    .map((photo) => ({ ...photo, similarity: computeSimilarity(features, photo.features) }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
  return maxBy(matches, ({ similarity }) => similarity)?.mealId ?? null;
}
