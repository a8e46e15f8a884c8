import { minBy } from 'es-toolkit';
import { getHealthSampleId } from './health-readings';
import type { HealthSample } from './health-sample';

export interface SampleRead {
  samples: HealthSample[];
  /** The store's deletions, or `null` when `samples` is everything that it holds since some date. */
  deletedExternalIds: string[] | null;
}

export interface SampleChanges {
  savedSamples: HealthSample[];
  deletedIds: string[];
}

// An empty or shortened read may only mean that access was withdrawn, so it deletes nothing.
function listMissingIds(storedSamples: readonly HealthSample[], samples: HealthSample[]): string[] {
  const earliestDate = minBy(samples, (sample) => sample.loggedAt)?.localDate;
  if (earliestDate === undefined) return [];
  const readIds = new Set(samples.map((sample) => sample.id));
  return storedSamples
    .filter(({ id, localDate }) => localDate >= earliestDate && !readIds.has(id))
    .map((sample) => sample.id);
}

/** Returns the writes that bring `storedSamples`, all of one kind and source, in line with `read`. */
export function reconcileSamples(
  storedSamples: readonly HealthSample[],
  read: SampleRead,
): SampleChanges {
  const storedById = new Map(storedSamples.map((sample) => [sample.id, sample]));
  const deletedIds =
    read.deletedExternalIds?.map(getHealthSampleId) ?? listMissingIds(storedSamples, read.samples);
  const savedSamples = read.samples.filter(({ id, value, name, loggedAt }) => {
    const stored = storedById.get(id);
    const isUnchanged =
      stored?.value === value && stored.name === name && stored.loggedAt === loggedAt;
    return !isUnchanged && !deletedIds.includes(id);
  });
  return { savedSamples, deletedIds: deletedIds.filter((id) => storedById.has(id)) };
}
