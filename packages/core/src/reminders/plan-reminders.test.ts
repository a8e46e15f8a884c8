import { expect, it } from 'vitest';
import {
  buildEntryTime,
  buildPause,
  buildPeriod,
  buildProfile,
  buildSupplement,
} from '../../../../test/factories';
import { getCycleStatus, type Pause } from '../cycle';
import { DEFAULT_REMINDER_SETTINGS, planReminders, type ReminderKind } from './plan-reminders';

// Their window opens on 28 June.
const PERIODS = ['2026-04-02', '2026-05-02', '2026-06-01'].map((startDate) =>
  buildPeriod({ startDate }),
);

function planOnDate(enabledKinds: ReminderKind[], today: string, pauses: Pause[] = []) {
  return planReminders({
    settings: { ...DEFAULT_REMINDER_SETTINGS, enabledKinds },
    supplements: [
      buildSupplement({ timesOfDay: ['morning', 'evening'] }),
      buildSupplement({ timesOfDay: ['morning'] }),
    ],
    cycleStatus: getCycleStatus({ periods: PERIODS, pauses, profile: buildProfile(), today }),
    now: buildEntryTime({ localDate: today }),
  });
}

it('plans nothing by default', () => {
  expect(planOnDate(DEFAULT_REMINDER_SETTINGS.enabledKinds, '2026-06-15')).toEqual([]);
});

it('plans one daily reminder for each time of day that has a supplement', () => {
  expect(planOnDate(['supplements'], '2026-06-15')).toEqual([
    { kind: 'supplements', minuteOfDay: 480, date: null },
    { kind: 'supplements', minuteOfDay: 1140, date: null },
  ]);
});

it('plans the cycle reminder for the morning before the window opens', () => {
  expect(planOnDate(['cycle'], '2026-06-15')).toEqual([
    { kind: 'cycle', minuteOfDay: 540, date: '2026-06-27' },
  ]);
});

it('plans no cycle reminder once its time has passed', () => {
  expect(planOnDate(['cycle'], '2026-06-27')).toEqual([]);
});

it('plans no cycle reminder during a pause', () => {
  expect(planOnDate(['cycle'], '2026-06-15', [buildPause({ startDate: '2026-06-10' })])).toEqual(
    [],
  );
});
