import { expect, it } from 'vitest';
import { averageByWeek, smoothValues } from './trend';

it('weights a neighbour by its distance in days, equally on both sides', () => {
  const points = [
    { date: '2026-06-01', value: 70 },
    { date: '2026-06-08', value: 72 },
  ];

  const values = smoothValues(points, 7).map(({ value }) => value);

  expect(values).toEqual([expect.closeTo(70.538, 3), expect.closeTo(71.462, 3)]);
});

it('does not smooth across a long gap', () => {
  const points = [
    { date: '2026-01-01', value: 90 },
    { date: '2026-06-01', value: 70 },
  ];

  expect(smoothValues(points, 7)[1]?.value).toBeCloseTo(70, 5);
});

it('averages each week that has a value', () => {
  const points = [
    { date: '2026-06-01', value: 70 },
    { date: '2026-06-07', value: 72 },
    { date: '2026-06-16', value: 75 },
  ];

  expect(averageByWeek(points)).toEqual([
    { date: '2026-06-01', value: 71 },
    { date: '2026-06-15', value: 75 },
  ]);
});
