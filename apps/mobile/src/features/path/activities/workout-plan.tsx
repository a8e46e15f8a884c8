import { listActivities } from '@pcos/core';
import { sumBy } from 'es-toolkit';
import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { ListCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headers';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SIZES, SPACING } from '../../../ui/tokens';
import type { ActivePath } from '../use-path';
import { ActivityRow } from './activity-row';

function RestRow({ dayName }: { dayName: string }): ReactNode {
  return (
    <Row gap="md" style={{ paddingVertical: SPACING.md }}>
      <Column align="center" style={{ width: SIZES.touchTarget }}>
        <Icon source={Coffee} color="textMuted" />
      </Column>
      <Text variant="caption" color="textMuted">{`${dayName} · Rest`}</Text>
    </Row>
  );
}

export function WorkoutPlan({ path }: { path: ActivePath }): ReactNode {
  const { plan, currentWeek, currentDay } = path;
  const { formatDate } = useFormatter();
  const workouts = listActivities([currentWeek], 'workout');
  return (
    <>
      <SectionHeader
        title="This week's workouts"
        trailing={
          <Text variant="label" color="textMuted">
            {`${sumBy(workouts, ({ item }) => item.minutes)} min`}
          </Text>
        }
      />
      <ListCard>
        {currentWeek.days.map(({ date }) => {
          const dayName = date === currentDay.date ? 'Today' : formatDate(date, 'weekday');
          const workout = workouts.find((candidate) => candidate.date === date);
          if (workout === undefined) return <RestRow key={date} dayName={dayName} />;
          return <ActivityRow key={date} plan={plan} activity={workout} label={dayName} />;
        })}
      </ListCard>
    </>
  );
}
