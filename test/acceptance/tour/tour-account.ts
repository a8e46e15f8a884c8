import { shareFieldSchema, type Profile } from '@pcos/core';
import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { createInvite, redeemInvite } from '../../../apps/mobile/src/api/partner-api';
import {
  buildHealthSample,
  buildLabResult,
  buildMeal,
  buildMealItem,
  buildNoSymptomsEntry,
  buildPeriod,
  buildSupplement,
  buildSymptomEntry,
  buildWeightEntry,
} from '../../factories';
import { buildLinkSettings } from '../../partner-factories';
import type { RecordSeed } from '../../record-seed';
import { createAccount, getPastDate, type TestAccount } from '../support/accounts';
import { openToday } from '../support/app-actions';
import { generateServerPlan, PATH_ENTITLEMENT } from '../support/plans';

const LOGGED_DAY_COUNT = 14;
const MARKER_WEIGHT_KG = 137.3;
const MARKER_ACTIVE_CALORIES = 419;
/** Scores 75: the base of 50, plus 15 for protein and 10 for a low share of carbs. */
const MARKER_MEAL_ITEM = buildMealItem({ name: 'Grilled salmon', calories: 737, proteinG: 34 });

/** Each pattern matches one line that holds the figure's marker value, or any value with its name. */
export const FIGURES = {
  calories: { setting: 'hideCalories', pattern: /\b(737|419)\b|\d\s*kcal|calories:? \d/i },
  mealScore: { setting: 'hideMealScore', pattern: /^75$|meal score\D{0,5}\d|meals scored/i },
  weight: { setting: 'hideWeight', pattern: /\b13\d(\.\d\b|\s*kg)/ },
} as const;
export type Figure = keyof typeof FIGURES;

function buildPeriods(): RecordSeed['period'] {
  return [12, 46, 82, 117].map((ageDays) =>
    buildPeriod({ startDate: getPastDate(ageDays), endDate: getPastDate(ageDays - 4) }),
  );
}

async function buildRecords(): Promise<RecordSeed> {
  // Today's entries are at midnight, since the server rejects a time in the future.
  const times = range(LOGGED_DAY_COUNT).map((ageDays) => ({
    loggedAt: Date.parse(getPastDate(ageDays)),
  }));
  const plan = await generateServerPlan({
    startDate: getPastDate(7),
    goal: 'weight',
    startValue: MARKER_WEIGHT_KG,
    targetValue: MARKER_WEIGHT_KG - 4,
  });
  return {
    period: buildPeriods(),
    meal: times.map((time) => buildMeal({ ...time, items: [MARKER_MEAL_ITEM] })),
    logEntry: times.flatMap((time, index) => [
      buildWeightEntry({ ...time, weightKg: MARKER_WEIGHT_KG }),
      index % 2 === 0 ? buildSymptomEntry(time) : buildNoSymptomsEntry(time),
    ]),
    healthSample: times
      .slice(0, 3)
      .flatMap((time) => [
        buildHealthSample({ ...time, kind: 'steps' }),
        buildHealthSample({ ...time, kind: 'active_energy', value: MARKER_ACTIVE_CALORIES }),
        buildHealthSample({ ...time, kind: 'weight', value: MARKER_WEIGHT_KG }),
      ]),
    supplement: [buildSupplement()],
    labResult: [buildLabResult({ localDate: getPastDate(3) })],
    pathPlan: [plan],
  };
}

async function shareEverything(owner: TestAccount, partner: TestAccount): Promise<void> {
  const settings = buildLinkSettings({ shareFields: shareFieldSchema.options });
  const { code } = await createInvite(owner.httpClient, settings);
  await redeemInvite(partner.httpClient, code);
}

/** Signs in as a Premium member with two weeks of marker values, a Path plan and a partner. */
export async function openTourAccount(page: Page, profile: Partial<Profile> = {}): Promise<void> {
  const entitlement = PATH_ENTITLEMENT;
  const member = await createAccount({ entitlement, profile, records: await buildRecords() });
  const partner = await createAccount({ entitlement, records: { period: buildPeriods() } });
  await shareEverything(member, partner);
  await shareEverything(partner, member);
  await openToday(page, member.accountName);
}
