import {
  addDays,
  countRangeDays,
  validateReportRange,
  type CalendarDate,
  type DateRange,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { useToday } from '../../services/use-today';
import { Card } from '../../ui/card';
import { DateChip } from '../../ui/date-chips';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';

const PRESETS = [
  { label: '1 week', value: 7 },
  { label: '3 months', value: 90 },
  { label: '6 months', value: 180 },
  { label: '1 year', value: 365 },
];

export function createRecentRange(today: CalendarDate, dayCount: number): DateRange {
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

export function ReportRangeCard({
  range,
  onChange,
}: {
  range: DateRange;
  onChange: (range: DateRange) => void;
}): ReactNode {
  const today = useToday();
  return (
    <Card>
      <SegmentedControl
        label="Time covered"
        options={PRESETS}
        value={range.endDate === today ? countRangeDays(range) : 0}
        onChange={(dayCount) => onChange(createRecentRange(today, dayCount))}
      />
      <Row isWrapping>
        <DateChip
          label="From"
          value={range.startDate}
          onChange={(startDate) => onChange({ ...range, startDate })}
        />
        <Text color="textMuted">to</Text>
        <DateChip
          label="To"
          value={range.endDate}
          onChange={(endDate) => onChange({ ...range, endDate })}
        />
      </Row>
      <FieldError message={validateReportRange(range)} />
    </Card>
  );
}
