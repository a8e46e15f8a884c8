import { describe, expect, it } from 'vitest';
import { createHealthSample } from './health-readings';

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
