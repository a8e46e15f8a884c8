import { listActivities, listWorkoutSwaps } from '@pcos/core';
import { sumBy } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Coffee from 'lucide-react-native/icons/coffee';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../../format/formatter';
import { TextButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headers';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SIZES, SPACING } from '../../../ui/tokens';
import { SwapSheet } from '../swap-sheet';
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
  const { plan, context, currentWeek, currentDay } = path;
  const { formatDate } = useFormatter();
  const [isSwapping, setIsSwapping] = useState(false);
  const workouts = listActivities([currentWeek], 'workout');
  const swappableWorkout = workouts.find(({ date, isDone }) => date === currentDay.date && !isDone);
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
        {swappableWorkout && (
          <TextButton
            label="Swap today's workout"
            icon={ArrowLeftRight}
            onPress={() => setIsSwapping(true)}
            style={{ marginTop: SPACING.xs }}
          />
        )}
      </ListCard>
      {isSwapping && swappableWorkout && (
        <SwapSheet
          plan={plan}
          localDate={currentDay.date}
          slot="workout"
          hint="Tired, sore or on your period? The gentlest come first, and they count just the same."
          options={listWorkoutSwaps(swappableWorkout.item.id, plan, context)}
          onClose={() => setIsSwapping(false)}
        />
      )}
    </>
  );
}
