import type { PathPlan, ScheduledActivity } from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { CheckMark } from '../../../ui/check-mark';
import { Touchable } from '../../../ui/touchable';
import { openContent } from '../../library';
import { ContentTile } from '../content-tile';
import { PlanRow } from '../plan-row';
import { ActionSheet } from './action-sheet';
import { useToggleActivity } from './use-toggle-activity';

interface ActivityRowProps {
  plan: PathPlan;
  activity: ScheduledActivity;
  /** Precedes the duration, and distinguishes rows with the same title: "Lesson", or a day. */
  label: string;
  /** A further control, before the checkbox. */
  children?: ReactNode;
}

/** The row opens the content, and the checkbox beside it ticks the task. */
export function ActivityRow({ plan, activity, label, children }: ActivityRowProps): ReactNode {
  const { item, isDone } = activity;
  const toggleActivity = useToggleActivity(plan, activity);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <PlanRow
        title={item.title}
        subtitle={`${label} · ${item.minutes} min`}
        leading={<ContentTile illustration={item.illustration} />}
        onPress={() => (item.kind === 'action' ? setIsSheetOpen(true) : openContent(item, 'plan'))}
      >
        {children}
        <Touchable
          role="checkbox"
          label={`${label}: ${item.title}`}
          aria-checked={isDone}
          onPress={toggleActivity}
          style={{ alignItems: 'center' }}
        >
          <CheckMark isChecked={isDone} />
        </Touchable>
      </PlanRow>
      {isSheetOpen && item.kind === 'action' && (
        <ActionSheet
          action={item}
          isDone={isDone}
          onToggle={toggleActivity}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
