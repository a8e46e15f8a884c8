import type { ReactNode } from 'react';
import { useToday } from '../../services/use-today';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { DateChip } from '../../ui/date-chips';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { PreferenceFieldsProps } from '../preferences';
import type { OnboardingDraft } from './onboarding-draft';

export function LastPeriodField({
  values,
  onChange,
}: PreferenceFieldsProps<OnboardingDraft>): ReactNode {
  const today = useToday();
  const { lastPeriodDate } = values;
  const earlierDate =
    lastPeriodDate === 'unknown' || lastPeriodDate === today ? null : lastPeriodDate;
  return (
    <Card>
      <Text variant="bodyStrong">When did your last period start?</Text>
      <Row isWrapping>
        <Chip
          role="radio"
          label="Today"
          isSelected={lastPeriodDate === today}
          onPress={() => onChange({ lastPeriodDate: today })}
        />
        <DateChip
          label="Last period"
          value={earlierDate}
          isSelected={earlierDate !== null}
          onChange={(date) => onChange({ lastPeriodDate: date })}
        />
        <Chip
          role="radio"
          label="I don't remember"
          isSelected={lastPeriodDate === 'unknown'}
          onPress={() => onChange({ lastPeriodDate: 'unknown' })}
        />
      </Row>
    </Card>
  );
}
