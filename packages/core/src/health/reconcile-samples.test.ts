import { describe, expect, it } from 'vitest';
import { buildHealthSample } from '../../../../test/factories';
import { getHealthSampleId } from './health-readings';
import { reconcileSamples } from './reconcile-samples';

describe('reconcileSamples', () => {
  const first = buildHealthSample({ localDate: '2026-06-01' });
  const second = buildHealthSample({ localDate: '2026-06-02' });

  it('writes nothing for samples that are already stored', () => {
    const changes = reconcileSamples([first], { samples: [first], deletedExternalIds: null });

    expect(changes).toEqual({ savedSamples: [], deletedIds: [] });
  });

  it('deletes a sample that a complete read no longer holds', () => {
    const changes = reconcileSamples([first, second], {
      samples: [first],
      deletedExternalIds: null,
    });

    expect(changes.deletedIds).toEqual([second.id]);
  });

  it.each([
    ['empty', []],
    ['limited to later dates', [second]],
  ])('deletes nothing when a complete read is %s', (_description, samples) => {
    expect(
      reconcileSamples([first, second], { samples, deletedExternalIds: null }).deletedIds,
    ).toEqual([]);
  });

  it('deletes a sample that the store reports as deleted', () => {
    const stored = buildHealthSample({ id: getHealthSampleId('A') });

    expect(
      reconcileSamples([stored], { samples: [], deletedExternalIds: ['A'] }).deletedIds,
    ).toEqual([stored.id]);
  });
});
