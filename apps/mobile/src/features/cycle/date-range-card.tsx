import type { CalendarDate } from '@pcos/core';
import type { ReactNode } from 'react';
import { Card, Divider } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { DateChip } from '../../ui/date-chips';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FieldError } from '../../ui/text-field';

interface OpenDateRange {
  startDate: CalendarDate;
  endDate: CalendarDate | null;
}

interface DateRangeCardProps {
  range: OpenDateRange;
  /** Names the choice of no end date. */
  openEndLabel: string;
  error: string | undefined;
  onChange: (changes: Partial<OpenDateRange>) => unknown;
}

export function DateRangeCard({
  range,
  openEndLabel,
  error,
  onChange,
}: DateRangeCardProps): ReactNode {
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">Started</Text>
        <DateChip
          label="Start date"
          value={range.startDate}
          onChange={(startDate) => onChange({ startDate })}
        />
      </Row>
      <Divider />
      <Text variant="bodyStrong">Ended</Text>
      <Row isWrapping>
        <Chip
          role="radio"
          label={openEndLabel}
          isSelected={range.endDate === null}
          onPress={() => onChange({ endDate: null })}
        />
        <DateChip
          label="End date"
          value={range.endDate}
          minimumDate={range.startDate}
          isSelected={range.endDate !== null}
          onChange={(endDate) => onChange({ endDate })}
        />
      </Row>
      <FieldError message={error} />
    </Card>
  );
}
