import popper from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import { listActivities, type ActivitySlot } from '@pcos/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { TabHeader } from '../../ui/headers';
import { Illustration } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { GoalCard, isGoalVisible } from './goal/goal-card';
import type { ActivePath } from './use-path';

const COUNTED_SLOTS: ActivitySlot[] = ['lesson', 'workout', 'action'];

export function CompletedPlan({ path }: { path: ActivePath }): ReactNode {
  const totals = COUNTED_SLOTS.map((slot) => ({
    slot,
    doneCount: listActivities(path.weeks, slot).filter((activity) => activity.isDone).length,
  })).filter(({ doneCount }) => doneCount > 0);
  return (
    <Screen footer={<Button label="Start a new plan" onPress={() => router.push('/plan/setup')} />}>
      <TabHeader overline="Plan complete" title="Your Path" />
      <Card tone="primary" gap="sm" style={{ alignItems: 'center' }}>
        <Illustration source={popper} size={64} />
        <Text variant="section" role="heading" isCentered>
          {`That's your ${path.weeks.length} weeks`}
        </Text>
        <Text isCentered>Keep whatever helped. The rest can wait for another time.</Text>
        <Row justify="space-evenly" isWrapping style={{ alignSelf: 'stretch' }}>
          {totals.map(({ slot, doneCount }) => (
            <Column key={slot} align="center" accessible>
              <Text variant="title" color="primary">
                {doneCount}
              </Text>
              <Text variant="caption">{doneCount === 1 ? slot : `${slot}s`}</Text>
            </Column>
          ))}
        </Row>
      </Card>
      {isGoalVisible(path) && <GoalCard path={path} />}
      <TextButton label="Look back at your lessons" onPress={() => router.push('/plan')} />
    </Screen>
  );
}
