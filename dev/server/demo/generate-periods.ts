import { randomUUID } from 'node:crypto';
import { addDays, type CalendarDate, type Period } from '@pcos/core';
import type { Random } from './random';

const CURRENT_CYCLE_DAY = 23;
const LONG_CYCLE_PROBABILITY = 0.15;

function drawCycleLengthDays(random: Random): number {
  const isLong = random.drawBoolean(LONG_CYCLE_PROBABILITY);
  return isLong ? random.drawInteger(49, 68) : random.drawInteger(32, 45);
}

/** Returns irregular periods from `firstDate` on, most recent first. */
export function generatePeriods(
  firstDate: CalendarDate,
  today: CalendarDate,
  random: Random,
): Period[] {
  const periods: Period[] = [];
  let startDate = addDays(today, 1 - CURRENT_CYCLE_DAY);
  while (startDate >= firstDate) {
    periods.push({
      id: randomUUID(),
      startDate,
      endDate: addDays(startDate, random.drawInteger(3, 6)),
      lastBleedingDate: null,
      flow: random.drawElement(['light', 'medium', 'medium', 'heavy'] as const),
      isCycleExcluded: false,
      note: '',
    });
    startDate = addDays(startDate, -drawCycleLengthDays(random));
  }
  return periods;
}
