import { describe, expect, it } from 'vitest';
import { fitPrincipalComponents } from './principal-components';

describe('fitPrincipalComponents', () => {
  it('returns the axis of greatest variance over the square root of its deviation', async () => {
    const rows = { data: Float32Array.of(0.1, 4, -0.1, 4, 0.1, -4, -0.1, -4), dims: [4, 2] };

    const { data } = await fitPrincipalComponents(rows, 1);

    expect([...data].map(Math.abs)).toEqual([expect.closeTo(0), expect.closeTo(0.5)]);
  });

  it('rejects too few rows for componentCount', async () => {
    const rows = { data: Float32Array.of(1, 2, -1, -2), dims: [2, 2] };

    await expect(fitPrincipalComponents(rows, 2)).rejects.toThrow('Too few samples: 2');
  });
});
