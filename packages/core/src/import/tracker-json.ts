import { z } from 'zod';
import { parseFlow, type PeriodRow, type PeriodRows } from './period-history';

/** Any other option of a Clue period is a bleeding day, even when its flow is unknown. */
const NO_BLEEDING_OPTIONS = ['', 'none', 'spotting'];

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

function listClueRows(days: { day: string; period: string }[]): PeriodRows {
  const rows = days.flatMap(({ day, period }, index) =>
    NO_BLEEDING_OPTIONS.includes(period.toLowerCase())
      ? []
      : [{ location: `Entry ${index + 1}`, startText: day, flow: parseFlow(period) }],
  );
  return { source: 'clue', rows };
}

/** Returns `null` when `json` is neither a Clue nor a Flo export. */
export function listTrackerRows(json: unknown): PeriodRows | null {
  const measurements = clueMeasurementsSchema.safeParse(json).data;
  if (measurements) {
    return listClueRows(
      measurements.map(({ type, date, value }) => ({
        day: date,
        period: type.toLowerCase() === 'period' ? (value[0]?.option ?? '') : '',
      })),
    );
  }
  const backup = clueBackupSchema.safeParse(json).data;
  if (backup) return listClueRows(backup.data);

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
