import { summariseReport, type DateRange, type ReportOptions } from '@pcos/core';
import { useMemo } from 'react';
import { useSettings } from '../../account/settings-context';
import { useRecords } from '../../account/use-records';
import { useFormatter } from '../../format/formatter';
import { useCycleRecords } from '../cycle';
import { buildReportDocument } from './build-report-document';
import type { ReportDocument } from './report-document';

/** Returns `undefined` until SQLite answers. */
export function useReportDocument(
  dateRange: DateRange,
  options: ReportOptions,
): ReportDocument | undefined {
  const formatter = useFormatter();
  const settings = useSettings();
  const cycleRecords = useCycleRecords();
  const logEntries = useRecords('logEntry', { dateRange });
  const meals = useRecords('meal', { dateRange });
  const healthSamples = useRecords('healthSample', { dateRange });
  const labResults = useRecords('labResult', { dateRange });
  const supplements = useRecords('supplement');

  return useMemo(() => {
    if (!cycleRecords || !logEntries || !meals || !healthSamples || !labResults || !supplements)
      return;
    const records = { ...cycleRecords, logEntries, meals, healthSamples, labResults, supplements };
    const summary = summariseReport(records, dateRange);
    return buildReportDocument(
      { summary, formatter, settings, today: cycleRecords.today },
      options,
    );
  }, [
    cycleRecords,
    logEntries,
    meals,
    healthSamples,
    labResults,
    supplements,
    dateRange,
    formatter,
    settings,
    options,
  ]);
}
