import { describe, expect, it } from 'vitest';
import { buildHealthSample } from '../../../../test/factories';
import { createHealthSample, getHealthSampleId } from './health-readings';
import { reconcileSamples } from './reconcile-samples';
import { sumSleepByWakeDate } from './sleep';

function buildInterval(start: string, end: string) {
  return { startTime: Date.parse(`2026-06-${start}`), endTime: Date.parse(`2026-06-${end}`) };
}

describe('sumSleepByWakeDate', () => {
  it('counts samples from 23:00 to 03:40 and from 23:00 to 06:05 as 425 minutes', () => {
    const intervals = [
      buildInterval('01T23:00', '02T03:40'),
      buildInterval('01T23:00', '02T06:05'),
    ];

    expect(sumSleepByWakeDate(intervals)).toEqual([{ date: '2026-06-02', value: 425 }]);
  });

  it('puts a stage that ends before midnight on the wake date, without the time awake', () => {
    const intervals = [
      buildInterval('01T22:00', '01T23:30'),
      buildInterval('02T00:00', '02T06:00'),
    ];

    expect(sumSleepByWakeDate(intervals)).toEqual([{ date: '2026-06-02', value: 450 }]);
  });

  it('puts an afternoon nap on its own date', () => {
    const intervals = [
      buildInterval('01T15:00', '01T15:30'),
      buildInterval('01T23:00', '02T06:00'),
    ];

    expect(sumSleepByWakeDate(intervals)).toEqual([
      { date: '2026-06-01', value: 30 },
      { date: '2026-06-02', value: 420 },
    ]);
  });
});

describe('createHealthSample', () => {
  it.each([
    ['steps', 0],
    ['weight', 4],
    ['workout', Number.NaN],
  ] as const)('skips a %s value of %d', (kind, value) => {
    const reading = { externalId: 'A', time: 0, value, name: '' };

    expect(createHealthSample({ kind, source: 'apple_health' }, reading)).toBeNull();
  });
});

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
