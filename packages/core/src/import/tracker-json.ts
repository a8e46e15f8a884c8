import { compact } from 'es-toolkit';
import { z } from 'zod';
import { parseFlow, quoteText, type PeriodRow, type PeriodRows } from './period-history';

/** Any other option of a Clue period is a bleeding day, even when its flow is unknown. */
const NO_BLEEDING_OPTIONS = ['none', 'spotting'];
const UTC_OFFSET_PATTERN = /T[\d:.]+[+-]\d\d:\d\d$/;
const UTC_MIDNIGHT_SUFFIX = 'T00:00:00.000Z';

// A missing or mistyped value becomes empty, so that the row is reported and the file is not refused.
const textSchema = z.string().trim().catch('');
const optionSchema = z.object({ option: textSchema });

/** Clue's `measurements.json`. */
const clueMeasurementsSchema = z
  .array(
    z.object({
      type: textSchema,
      date: textSchema,
      value: z.union([optionSchema.transform((value) => [value]), z.array(optionSchema)]).catch([]),
    }),
  )
  .min(1);

/** Clue's earlier `.cluedata`. */
const clueBackupSchema = z.object({
  data: z.array(z.object({ day: textSchema, period: textSchema })),
});

const floSchema = z.object({
  operationalData: z.object({
    cycles: z.array(
      z.object({
        period_start_date: textSchema,
        period_end_date: textSchema,
        pregnant: z.boolean().catch(false),
      }),
    ),
  }),
});

/** Clue stores a day as midnight UTC. Written with another offset, that instant has another date. */
function normaliseClueDay(text: string): string {
  const instant = UTC_OFFSET_PATTERN.test(text) ? Date.parse(text) : NaN;
  if (Number.isNaN(instant)) return text;
  const utcText = new Date(instant).toISOString();
  return utcText.endsWith(UTC_MIDNIGHT_SUFFIX) ? utcText : text;
}

function createClueRow(index: number, day: string, option: string): PeriodRow | null {
  if (NO_BLEEDING_OPTIONS.includes(option.toLowerCase())) return null;
  const location = `Entry ${index + 1}`;
  return { location, startText: normaliseClueDay(day), flow: parseFlow(option) };
}

function convertMeasurement(
  { type, date, value }: z.infer<typeof clueMeasurementsSchema>[number],
  index: number,
): PeriodRow | null {
  const option = value[0]?.option ?? '';
  const row = createClueRow(index, date, option);
  const typeName = type.toLowerCase();
  if (row === null || typeName === 'spotting') return null;
  if (typeName === 'period') return option === '' ? { ...row, skipReason: 'It has no flow' } : row;
  // Only a period has a flow, so the `type` of this entry is damaged.
  const skipReason = `It has a flow, but its type is ${quoteText(type)} and not "period"`;
  return row.flow === null ? null : { ...row, skipReason };
}

/** Returns `null` when `json` is neither a Clue nor a Flo export. */
export function listTrackerRows(json: unknown): PeriodRows | null {
  const measurements = clueMeasurementsSchema.safeParse(json).data;
  if (measurements) return { source: 'clue', rows: compact(measurements.map(convertMeasurement)) };

  const days = clueBackupSchema.safeParse(json).data?.data;
  if (days) {
    const rows = days.map(({ day, period }, index) => period && createClueRow(index, day, period));
    return { source: 'clue', rows: compact(rows) };
  }

  const cycles = floSchema.safeParse(json).data?.operationalData.cycles;
  if (!cycles) return null;
  const rows = cycles.map((cycle, index): PeriodRow => ({
    location: `Cycle ${index + 1}`,
    startText: cycle.period_start_date,
    endText: cycle.period_end_date,
    flow: null,
    isCycleExcluded: cycle.pregnant,
  }));
  return { source: 'flo', rows };
}
