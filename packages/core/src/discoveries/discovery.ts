import { z } from 'zod';
import { cyclePhaseSchema } from '../cycle';
import { isMetricHidden, metricSchema, symptomRateSchema, type HiddenNumbers } from '../patterns';
import { calendarDateSchema } from '../time/calendar-date';

const FREE_DISCOVERY_COUNT = 1;

/** What divides the days into two groups. A metric is present at `threshold` or above. */
const factorSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('metric'), metric: metricSchema, threshold: z.number() }),
  z.object({ kind: z.literal('supplement'), name: z.string() }),
  z.object({ kind: z.literal('phase'), phase: cyclePhaseSchema.exclude(['unknown']) }),
]);
export type Factor = z.infer<typeof factorSchema>;

const rangeSchema = z.object({ startDate: calendarDateSchema, endDate: calendarDateSchema });

const contrastSchema = rangeSchema.extend({
  withFactor: symptomRateSchema,
  withoutFactor: symptomRateSchema,
});
/** The symptom's rate with and without a factor, over the dates that were compared. */
export type Contrast = z.infer<typeof contrastSchema>;

const associationSchema = contrastSchema.extend({
  kind: z.literal('association'),
  factor: factorSchema,
  symptomKey: z.string(),
  /** The days from the factor to the symptom: 0 or 1. */
  lagDays: z.int(),
  /** The earlier and the later half of the compared days. */
  halves: z.array(contrastSchema),
  /** The number of comparisons that the test allowed for. */
  comparisonCount: z.int(),
});
export type Association = z.infer<typeof associationSchema>;

const factSchema = z.discriminatedUnion('kind', [
  rangeSchema.extend({
    kind: z.literal('top_symptom'),
    symptomKey: z.string(),
    rate: symptomRateSchema,
    runnersUp: z.array(symptomRateSchema.extend({ symptomKey: z.string() })),
  }),
  rangeSchema.extend({ kind: z.literal('symptom_free_days'), rate: symptomRateSchema }),
  rangeSchema.extend({
    kind: z.literal('average'),
    metric: metricSchema,
    dayCount: z.int(),
    mean: z.number(),
    min: z.number(),
    max: z.number(),
  }),
]);
export type Fact = z.infer<typeof factSchema>;

/** Holds counts and no text: the phone formats it in the user's units and locale. */
export const discoverySchema = z.union([associationSchema, factSchema]);
export type Discovery = z.infer<typeof discoverySchema>;

export const discoveriesResponseSchema = z.object({
  /** Best first. */
  discoveries: z.array(discoverySchema),
  /** How many more an entitlement would add. */
  lockedCount: z.int(),
});
export type DiscoveriesResponse = z.infer<typeof discoveriesResponseSchema>;

function isDiscoveryHidden(discovery: Discovery, settings: HiddenNumbers): boolean {
  const subject = discovery.kind === 'association' ? discovery.factor : discovery;
  return 'metric' in subject && isMetricHidden(subject.metric, settings);
}

/** Drops the discoveries about a hidden number, and then locks those that the user may not see. */
export function selectDiscoveries(
  rankedDiscoveries: readonly Discovery[],
  settings: HiddenNumbers,
  hasAllDiscoveries: boolean,
): DiscoveriesResponse {
  const visible = rankedDiscoveries.filter((discovery) => !isDiscoveryHidden(discovery, settings));
  const discoveries = hasAllDiscoveries ? visible : visible.slice(0, FREE_DISCOVERY_COUNT);
  return { discoveries, lockedCount: visible.length - discoveries.length };
}
