import type { ReactNode } from 'react';
import { ListCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headers';
import { ListRow } from '../../../ui/list-row';
import { Text } from '../../../ui/text';
import { ContentTile } from '../content-tile';
import { SLOT_LABELS } from '../slot-labels';
import { usePath, type ActivePath } from '../use-path';
import { ActivityRow } from './activity-row';

/** Today's lesson, workout and action, with their checkboxes. */
export function DayActivities({ path, title }: { path: ActivePath; title: string }): ReactNode {
  const { activities } = path.currentDay;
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
            plan={path.plan}
            activity={activity}
            label={SLOT_LABELS[activity.slot]}
          />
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

/** For the Today tab. Renders nothing without a running plan and access to it. */
export function PathChecklist(): ReactNode {
  const state = usePath();
  if (state.status !== 'ready' || state.path === null || state.path.position.isComplete)
    return null;
  return <DayActivities path={state.path} title="Your Path" />;
}
