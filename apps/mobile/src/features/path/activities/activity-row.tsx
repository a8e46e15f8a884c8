import type { PathPlan, ScheduledActivity } from '@pcos/core';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { CheckMark } from '../../../ui/check-mark';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Sheet, SheetBody } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { Touchable } from '../../../ui/touchable';
import { openContent } from '../../library';
import { ContentTile } from '../content-tile';
import { useSaveTask } from '../use-save-task';

interface ActivityRowProps {
  plan: PathPlan;
  activity: ScheduledActivity;
  /** Precedes the duration, and tells apart rows with the same title: "Lesson", or a day. */
  label: string;
}

/** The row opens the content, and the checkbox beside it ticks the task. */
export function ActivityRow({ plan, activity, label }: ActivityRowProps): ReactNode {
  const { date, slot, item, isDone } = activity;
  const saveTask = useSaveTask(plan);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const toggleTask = (): Promise<boolean> =>
    saveTask({ localDate: date, slot, contentId: item.id, isDone: !isDone });

  async function toggleFromSheet(): Promise<void> {
    if (await toggleTask()) setIsSheetOpen(false);
  }

  return (
    <Row gap="none">
      <Column isFlexible>
        <ListRow
          title={item.title}
          subtitle={`${label} · ${item.minutes} min`}
          leading={<ContentTile illustration={item.illustration} />}
          trailing={null}
          onPress={() =>
            item.kind === 'action' ? setIsSheetOpen(true) : openContent(item, 'plan')
          }
        />
      </Column>
      <Touchable
        role="checkbox"
        label={`${label}: ${item.title}`}
        aria-checked={isDone}
        onPress={toggleTask}
        style={{ alignItems: 'flex-end', alignSelf: 'stretch' }}
      >
        <CheckMark isChecked={isDone} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Daily action" closeLabel="Close" onClose={() => setIsSheetOpen(false)}>
          <SheetBody
            footer={
              <Button
                label={isDone ? 'Mark as not done' : 'Mark as done'}
                variant={isDone ? 'outlined' : 'filled'}
                onPress={toggleFromSheet}
              />
            }
          >
            <Row gap="md">
              <ContentTile illustration={item.illustration} />
              <Text variant="headline">{item.title}</Text>
            </Row>
            <Text>{item.summary}</Text>
          </SheetBody>
        </Sheet>
      )}
    </Row>
  );
}
