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
import { Chip } from '../../ui/chip';
import { DateChip } from '../../ui/date-chips';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';

const PRESETS = [
  { label: '1 week', dayCount: 7 },
  { label: '3 months', dayCount: 90 },
  { label: '6 months', dayCount: 180 },
  { label: '1 year', dayCount: 365 },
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
      <Row isWrapping role="radiogroup" aria-label="Time covered">
        {PRESETS.map(({ label, dayCount }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={range.endDate === today && countRangeDays(range) === dayCount}
            onPress={() => onChange(createRecentRange(today, dayCount))}
          />
        ))}
      </Row>
      <Divider />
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
