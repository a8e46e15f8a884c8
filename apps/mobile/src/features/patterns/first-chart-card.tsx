import barChart from '@lobehub/fluent-emoji-3d/assets/1f4ca.webp';
import { MIN_COMPARED_DAY_COUNT, type CalendarDate } from '@pcos/core';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { formatCount } from '../../format/format-count';
import { useToday } from '../../services/use-today';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CheckMark } from '../../ui/check-mark';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CHECK_IN_ACTION } from './check-in-action';

/** Shows how many more observed days the symptom charts need. */
export function FirstChartCard({ observedDates }: { observedDates: CalendarDate[] }): ReactNode {
  const hasCheckedInToday = observedDates.includes(useToday());
  const observedDayCount = observedDates.length;
  const remainingCount = MIN_COMPARED_DAY_COUNT - observedDayCount;
  const progress = `${observedDayCount} of ${MIN_COMPARED_DAY_COUNT} days logged`;
  return (
    <Card gap="lg">
      <Column gap="sm" align="center">
        <Illustration source={barChart} size={72} />
        <Text variant="section" role="heading" isCentered>
          {formatCount(remainingCount, 'check-in')} to go
        </Text>
        <Text color="textMuted" isCentered>
          Note how you feel once a day, and your symptom charts will appear here. Days with no
          symptoms count too.
        </Text>
      </Column>
      <Column gap="sm" align="center">
        <Row aria-hidden>
          {range(MIN_COMPARED_DAY_COUNT).map((index) => (
            <CheckMark key={index} isChecked={index < observedDayCount} />
          ))}
        </Row>
        <Text variant="caption" color="textMuted">
          {progress}
        </Text>
      </Column>
      {hasCheckedInToday ? (
        <Text variant="label" isCentered>
          Today is done. See you tomorrow.
        </Text>
      ) : (
        <Button {...CHECK_IN_ACTION} />
      )}
    </Card>
  );
}
