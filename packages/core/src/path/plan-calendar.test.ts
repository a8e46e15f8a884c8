import { expect, it } from 'vitest';
import { buildPathPlan } from '../../../../test/path-factories';
import { getPlanPosition } from './plan-calendar';

it.each([
  ['2026-06-14', { weekIndex: 0, dayIndex: 0, isComplete: false }],
  ['2026-06-23', { weekIndex: 1, dayIndex: 1, isComplete: false }],
  ['2026-09-06', { weekIndex: 11, dayIndex: 6, isComplete: false }],
  ['2026-09-07', { weekIndex: 11, dayIndex: 6, isComplete: true }],
])('locates %s in a 12-week plan from 15 June', (date, expectedPosition) => {
  expect(getPlanPosition(buildPathPlan(), date)).toEqual(expectedPosition);
});
