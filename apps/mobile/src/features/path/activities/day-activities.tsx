import { listWorkoutSwaps } from '@pcos/core';
import type { ReactNode } from 'react';
import { ListCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headers';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { ContentTile } from '../content-tile';
import { SLOT_LABELS } from '../slot-labels';
import { SwapButton } from '../swap-button';
import type { ActivePath } from '../use-path';
import { ActivityRow } from './activity-row';

/** Today's lesson, workout and action, with their checkboxes. */
export function DayActivities({ path, title }: { path: ActivePath; title: string }): ReactNode {
  const { plan, context, currentDay } = path;
  const { activities } = currentDay;
  const doneCount = activities.filter((activity) => activity.isDone).length;
  const isAllDone = doneCount === activities.length;
  const isRestDay = activities.every((activity) => activity.slot !== 'workout');
  return (
    <>
      <SectionHeader
        title={title}
        trailing={
          <Text variant="label" color={isAllDone ? 'primary' : 'textMuted'} aria-live="polite">
            {isAllDone ? 'All done for today' : `${doneCount} of ${activities.length} done`}
          </Text>
        }
      />
      <ListCard>
        {activities.map((activity) => (
          <ActivityRow
            key={activity.slot}
            plan={plan}
            activity={activity}
            label={SLOT_LABELS[activity.slot]}
          >
            {activity.slot === 'workout' && !activity.isDone && (
              <SwapButton
                plan={plan}
                localDate={activity.date}
                slot="workout"
                hint="Tired, sore or on your period? A gentle routine counts just the same."
                listOptions={() => listWorkoutSwaps(activity.item.id, plan, context)}
              />
            )}
          </ActivityRow>
        ))}
        {isRestDay && (
          <ListRow
            title="Rest day"
            subtitle="Days off are part of the plan"
            leading={<ContentTile illustration="tea" />}
          />
        )}
      </ListCard>
    </>
  );
}
