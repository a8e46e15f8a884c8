import { RECORD_SCHEMAS } from '@pcos/core';
import { expect, it } from 'vitest';
import { generateHistory, type HistoryOptions } from './generate-history';

// Without an offset, this is five minutes past midnight in the local time zone.
const NOW = Date.parse('2026-06-15T00:05');
const OPTIONS: HistoryOptions = { userId: crypto.randomUUID(), now: NOW, dayCount: 365, seed: 1 };

it('generates only valid records', () => {
  const { profile, supplements, periods, meals, logEntries } = generateHistory(OPTIONS);

  expect(RECORD_SCHEMAS.profile.parse(profile)).toEqual(profile);
  expect(RECORD_SCHEMAS.supplement.array().parse(supplements)).toEqual(supplements);
  expect(RECORD_SCHEMAS.period.array().parse(periods)).toEqual(periods);
  expect(RECORD_SCHEMAS.meal.array().parse(meals)).toEqual(meals);
  expect(RECORD_SCHEMAS.logEntry.array().parse(logEntries)).toEqual(logEntries);
});

it('ends with entries today that are not in the future', () => {
  const { meals, logEntries } = generateHistory(OPTIONS);

  const latestTime = Math.max(...[...meals, ...logEntries].map((entry) => entry.loggedAt));

  expect(latestTime).toBe(NOW);
});

it('generates the same meals from the same seed', () => {
  const listItems = () => generateHistory(OPTIONS).meals.map((meal) => meal.items);

  expect(listItems()).toEqual(listItems());
});

it('generates about 40,000 records for ten years', () => {
  const { meals, logEntries } = generateHistory({ ...OPTIONS, dayCount: 3652 });

  expect(Math.round((meals.length + logEntries.length) / 10_000)).toBe(4);
});
