import { expect, it } from 'vitest';
import { buildDays, buildFatigue } from '../../../../test/day-summaries';
import { findAssociations } from './associations';

/** Every run of three values occurs once in this cycle, so a day says nothing of the next. */
const UNCORRELATED_CYCLE = [true, true, true, false, true, false, false, false];

function isMarked(index: number): boolean {
  return UNCORRELATED_CYCLE.at(index % UNCORRELATED_CYCLE.length) === true;
}

function buildSleep(isShort: boolean) {
  return { sleepMinutes: isShort ? 360 : 480 };
}

it('finds a symptom that follows short sleep, with both counts', () => {
  const days = buildDays(80, (index) => ({
    metrics: buildSleep(isMarked(index)),
    severities: buildFatigue(isMarked(index) && index % 8 !== 0),
  }));

  expect(findAssociations(days)).toMatchObject([
    {
      factor: { kind: 'metric', metric: 'sleepMinutes', threshold: 420 },
      symptomKey: 'fatigue',
      lagDays: 0,
      withFactor: { symptomDayCount: 0, observedDayCount: 40 },
      withoutFactor: { symptomDayCount: 30, observedDayCount: 40 },
      halves: [{ endDate: '2026-02-09' }, { startDate: '2026-02-10' }],
    },
  ]);
});

it('finds a symptom on the day after its factor', () => {
  const days = buildDays(80, (index) => ({
    metrics: { addedSugarG: isMarked(index) ? 12 : 1 },
    severities: buildFatigue(isMarked(index - 1)),
  }));

  expect(findAssociations(days)).toMatchObject([{ factor: { metric: 'addedSugarG' }, lagDays: 1 }]);
});

it("divides the days near the user's median when the usual threshold would not", () => {
  const days = buildDays(80, (index) => ({
    metrics: { steps: isMarked(index) ? 2100 : 3900 },
    severities: buildFatigue(isMarked(index)),
  }));

  expect(findAssociations(days)).toMatchObject([{ factor: { threshold: 3000 } }]);
});

it('does not read a day without a water log as a day with little water', () => {
  const days = buildDays(80, (index) => ({
    metrics: isMarked(index) ? { waterMl: 2000 } : {},
    severities: buildFatigue(!isMarked(index)),
  }));

  expect(findAssociations(days)).toEqual([]);
});

it('does not read an unobserved day as a day without the symptom', () => {
  const days = buildDays(80, (index) => ({
    metrics: buildSleep(isMarked(index)),
    severities: isMarked(index) ? buildFatigue(true) : null,
  }));

  expect(findAssociations(days)).toEqual([]);
});

it('finds nothing in two series that merely changed in the same month', () => {
  const days = buildDays(180, (index) => ({
    metrics: buildSleep(index < 100),
    severities: buildFatigue(index < 105),
  }));

  expect(findAssociations(days)).toEqual([]);
});

it('finds nothing in two weeks, however well they match', () => {
  const days = buildDays(14, (index) => ({
    metrics: buildSleep(isMarked(index)),
    severities: buildFatigue(isMarked(index)),
  }));

  expect(findAssociations(days)).toEqual([]);
});

it('treats the spellings of a supplement as one factor', () => {
  const days = buildDays(80, (index) => ({
    supplementNames: isMarked(index) ? ['Iron', index < 40 ? 'inositol' : 'Inositol'] : ['Iron'],
    severities: buildFatigue(!isMarked(index)),
  }));

  expect(findAssociations(days)).toMatchObject([
    { factor: { name: 'Inositol' }, withFactor: { observedDayCount: 40 } },
  ]);
});

it('finds a rare symptom that comes with short periods', () => {
  const days = buildDays(270, (index) => ({
    phase: index % 45 < 4 ? 'menstrual' : 'follicular',
    severities: buildFatigue(index % 45 < 3),
  }));

  expect(findAssociations(days)).toMatchObject([{ factor: { phase: 'menstrual' } }]);
});

it('ranks a habit above a phase with stronger evidence', () => {
  const days = buildDays(270, (index) => ({
    phase: index % 30 < 13 ? 'luteal' : 'follicular',
    metrics: index < 48 ? buildSleep(isMarked(index)) : {},
    severities: new Map([
      [index % 30 < 13 ? 'bloating' : 'acne', 3],
      [isMarked(index) ? 'fatigue' : 'headache', 3],
    ]),
  }));

  const kinds = findAssociations(days).map(({ factor }) => factor.kind);

  expect(kinds).toEqual(['metric', 'metric', 'phase', 'phase']);
});

it('reports only the phase in which a symptom is more frequent', () => {
  const days = buildDays(180, (index) => ({
    phase: index % 30 < 13 ? 'luteal' : 'follicular',
    severities: buildFatigue(index % 30 < 13 && isMarked(index)),
  }));

  expect(findAssociations(days)).toMatchObject([{ factor: { kind: 'phase', phase: 'luteal' } }]);
});
