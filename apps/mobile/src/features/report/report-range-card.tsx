import {
  addDays,
  countRangeDays,
  validateReportRange,
  type CalendarDate,
  type DateRange,
} from '@pcos/core';
import type { ReactNode } from 'react';
import { useToday } from '../../services/use-today';
import { Card, Divider } from '../../ui/card';
import { DateChip } from '../../ui/date-chips';
import { Row } from '../../ui/layout';
import { RadioChips } from '../../ui/radio-chips';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';
import { SPACING } from '../../ui/tokens';

const PRESETS = [
  { label: '1 week', value: 7 },
  { label: '3 months', value: 90 },
  { label: '6 months', value: 180 },
  { label: '1 year', value: 365 },
];

export function createRecentRange(today: CalendarDate, dayCount: number): DateRange {
  return { startDate: addDays(today, 1 - dayCount), endDate: today };
}

interface ReportRangeCardProps {
  range: DateRange;
  onChange: (range: DateRange) => void;
}

export function ReportRangeCard({ range, onChange }: ReportRangeCardProps): ReactNode {
  const today = useToday();
  return (
    <>
      <RadioChips
        label="Time covered"
        options={PRESETS}
        value={range.endDate === today ? countRangeDays(range) : null}
        onChange={(dayCount) => onChange(createRecentRange(today, dayCount))}
      />
      <Card gap="sm" style={{ paddingVertical: SPACING.sm }}>
        <Row justify="space-between" isWrapping>
          <Text variant="bodyStrong">From</Text>
          <DateChip
            label="From"
            value={range.startDate}
            onChange={(startDate) => onChange({ ...range, startDate })}
          />
        </Row>
        <Divider />
        <Row justify="space-between" isWrapping>
          <Text variant="bodyStrong">To</Text>
          <DateChip
            label="To"
            value={range.endDate}
            onChange={(endDate) => onChange({ ...range, endDate })}
          />
        </Row>
      </Card>
      <FieldError message={validateReportRange(range)} />
    </>
  );
}
