import {
  createEntryTime,
  DEFAULT_SETTINGS,
  type CustomFood,
  type CustomSymptom,
  type DetectedItem,
  type Entitlement,
  type EntryTime,
  type HealthSample,
  type LabResult,
  type LogEntryOf,
  type Meal,
  type MealAnalysis,
  type MealItem,
  type Mutation,
  type Pause,
  type Period,
  type Profile,
  type RecordPayloads,
  type Supplement,
  type WritableRecordType,
} from '@pcos/core';

/** When built entries are logged and built mutations are edited, unless overridden. */
export const DEFAULT_TIME = Date.parse('2026-06-15T12:00:00Z');

/** Takes any of the three fields and derives the others: noon for a date alone, and UTC. */
export function buildEntryTime(overrides: Partial<EntryTime> = {}): EntryTime {
  const { localDate, utcOffsetMinutes = 0 } = overrides;
  const defaultLoggedAt = localDate
    ? Date.parse(`${localDate}T12:00:00Z`) - utcOffsetMinutes * 60_000
    : DEFAULT_TIME;
  return createEntryTime(overrides.loggedAt ?? defaultLoggedAt, utcOffsetMinutes);
}

function buildEntry(overrides: Partial<EntryTime>): EntryTime & { id: string; note: string } {
  return { id: crypto.randomUUID(), note: '', ...buildEntryTime(overrides) };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...DEFAULT_SETTINGS,
    id: crypto.randomUUID(),
    consentedAt: DEFAULT_TIME,
    goals: ['cycle_regularity'],
    dietPreferences: [],
    activityLevel: 'light',
    cycleLengthDays: 28,
    isCycleLengthVariable: false,
    periodLengthDays: 5,
    ...overrides,
  };
}

export function buildMealItem(overrides: Partial<MealItem> = {}): MealItem {
  return {
    name: 'grilled salmon',
    foodId: null,
    portionG: 150,
    calories: 310,
    carbsG: 0,
    proteinG: 34,
    fatG: 18,
    fibreG: 0,
    addedSugarG: 0,
    ...overrides,
  };
}

export function buildDetectedItem(overrides: Partial<DetectedItem> = {}): DetectedItem {
  return { ...buildMealItem(), alternativeFoodIds: [], isConfident: true, ...overrides };
}

/** Builds a confirmed meal without a photo. */
export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  const items = [buildMealItem()];
  return { ...buildEntry(overrides), hasPhoto: false, isConfirmed: true, items, ...overrides };
}

/** Builds a photographed meal that the user has not reviewed. */
export function buildPendingMeal(overrides: Partial<Meal> = {}): Meal {
  return buildMeal({ hasPhoto: true, isConfirmed: false, items: [], ...overrides });
}

export function buildMealAnalysis(overrides: Partial<MealAnalysis> = {}): MealAnalysis {
  return {
    id: crypto.randomUUID(),
    status: 'ready',
    failureReason: null,
    items: [buildDetectedItem()],
    similarMealId: null,
    ...overrides,
  };
}

export function buildCustomFood(overrides: Partial<CustomFood> = {}): CustomFood {
  return {
    id: crypto.randomUUID(),
    name: 'Overnight oats',
    portionG: 250,
    calories: 340,
    carbsG: 45,
    proteinG: 16,
    fatG: 10,
    fibreG: 8,
    addedSugarG: null,
    ...overrides,
  };
}

export function buildSymptomEntry(
  overrides: Partial<LogEntryOf<'symptom'>> = {},
): LogEntryOf<'symptom'> {
  const entry = buildEntry(overrides);
  return { ...entry, type: 'symptom', symptomKey: 'fatigue', severity: 3, ...overrides };
}

export function buildNoSymptomsEntry(
  overrides: Partial<LogEntryOf<'no_symptoms'>> = {},
): LogEntryOf<'no_symptoms'> {
  return { ...buildEntry(overrides), type: 'no_symptoms', ...overrides };
}

export function buildWeightEntry(
  overrides: Partial<LogEntryOf<'weight'>> = {},
): LogEntryOf<'weight'> {
  return { ...buildEntry(overrides), type: 'weight', weightKg: 70.5, ...overrides };
}

export function buildWaterEntry(overrides: Partial<LogEntryOf<'water'>> = {}): LogEntryOf<'water'> {
  return { ...buildEntry(overrides), type: 'water', volumeMl: 250, ...overrides };
}

export function buildSupplementEntry(
  overrides: Partial<LogEntryOf<'supplement'>> = {},
): LogEntryOf<'supplement'> {
  return {
    ...buildEntry(overrides),
    type: 'supplement',
    name: 'Inositol',
    dose: '2 g',
    supplementId: null,
    timeOfDay: null,
    ...overrides,
  };
}

export function buildMovementEntry(
  overrides: Partial<LogEntryOf<'movement'>> = {},
): LogEntryOf<'movement'> {
  const entry = buildEntry(overrides);
  return { ...entry, type: 'movement', name: 'Walking', durationMinutes: 30, ...overrides };
}

export function buildCustomSymptom(overrides: Partial<CustomSymptom> = {}): CustomSymptom {
  return { id: crypto.randomUUID(), name: 'Chin hair', ...overrides };
}

export function buildSupplement(overrides: Partial<Supplement> = {}): Supplement {
  return {
    id: crypto.randomUUID(),
    name: 'Inositol',
    dose: '2 g',
    timesOfDay: ['morning', 'evening'],
    ...overrides,
  };
}

/** Builds an open period, so that overriding `startDate` alone is always valid. */
export function buildPeriod(overrides: Partial<Period> = {}): Period {
  return {
    id: crypto.randomUUID(),
    startDate: '2026-06-01',
    endDate: null,
    lastBleedingDate: null,
    flow: 'medium',
    isCycleExcluded: false,
    note: '',
    ...overrides,
  };
}

export function buildPause(overrides: Partial<Pause> = {}): Pause {
  return {
    id: crypto.randomUUID(),
    reason: 'hormonal_contraception',
    startDate: '2026-01-01',
    endDate: null,
    ...overrides,
  };
}

export function buildHealthSample(overrides: Partial<HealthSample> = {}): HealthSample {
  const id = crypto.randomUUID();
  const sample = { kind: 'steps', value: 8000, name: '', source: 'apple_health' } as const;
  return { id, externalId: id, ...buildEntryTime(overrides), ...sample, ...overrides };
}

export function buildLabResult(overrides: Partial<LabResult> = {}): LabResult {
  return {
    id: crypto.randomUUID(),
    localDate: '2026-06-01',
    testName: 'HbA1c',
    value: '36',
    unit: 'mmol/mol',
    referenceRange: '20 to 41',
    note: '',
    ...overrides,
  };
}

/** Builds an active Premium subscription. */
export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    kind: 'premium',
    source: 'subscription',
    status: 'active',
    expiresAt: Date.parse('2027-06-15T12:00:00Z'),
    willRenew: true,
    ...overrides,
  };
}

export function buildSaveMutation<Type extends WritableRecordType>(
  recordType: Type,
  payload: RecordPayloads[Type],
  overrides: Partial<Mutation> = {},
): Mutation {
  return { ...buildDeleteMutation(recordType, payload.id), payload, ...overrides };
}

export function buildDeleteMutation(
  recordType: WritableRecordType,
  recordId: string,
  overrides: Partial<Mutation> = {},
): Mutation {
  const mutationId = crypto.randomUUID();
  return { mutationId, recordType, recordId, editedAt: DEFAULT_TIME, payload: null, ...overrides };
}
