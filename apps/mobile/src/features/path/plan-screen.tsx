import { getPlanDateRange, listActivities } from '@pcos/core';
import { router } from 'expo-router';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useWriteRecords } from '../../account/use-write-records';
import { useFormatter } from '../../format/formatter';
import { createSave } from '../../sync/record-write';
import { ListCard } from '../../ui/card';
import { NavigationHeader, SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { showUndoToast } from '../../ui/undo-toast';
import { ActivityRow } from './activities/activity-row';
import { PhaseList } from './phase-cards';
import { PlanGate } from './plan-gate';
import type { ActivePath } from './use-path';

function PlanActions({ path: { plan, position } }: { path: ActivePath }): ReactNode {
  const writeRecords = useWriteRecords();
  const { dailyMinutes, cookingMinutes } = plan.preferences;

  async function stopPlan(): Promise<void> {
    if (!(await writeRecords([createSave('pathPlan', { ...plan, isStopped: true })]))) return;
    showUndoToast('Plan stopped', () => writeRecords([createSave('pathPlan', plan)]));
  }

  return (
    <ListCard>
      {!position.isComplete && (
        <ListRow
          title="Change time, kit or foods"
          subtitle={`${dailyMinutes} min a day · Meals in ${cookingMinutes} min`}
          leading={<Tile tone="primary" icon={SlidersHorizontal} />}
          onPress={() => router.push('/plan/adjust')}
        />
      )}
      <ListRow
        title="Start a new plan"
        subtitle="From week 1, with this goal or another"
        leading={<Tile tone="water" icon={RotateCcw} />}
        onPress={() => router.push('/plan/setup')}
      />
      {!position.isComplete && (
        <ListRow
          title="Stop this plan"
          subtitle="Your logs stay as they are"
          leading={<Tile tone="menstrual" icon={CircleStop} />}
          trailing={null}
          onPress={stopPlan}
        />
      )}
    </ListCard>
  );
}

function PlanOverview({ path }: { path: ActivePath }): ReactNode {
  const { formatDate } = useFormatter();
  const { startDate, endDate } = getPlanDateRange(path.plan);
  const lessons = listActivities(path.weeks, 'lesson');
  const createCaption = (text: string): ReactNode => (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
  return (
    <Screen header={<NavigationHeader title="Your plan" />}>
      <SectionHeader
        title={`${path.weeks.length} weeks`}
        trailing={createCaption(
          `${formatDate(startDate, 'short')} to ${formatDate(endDate, 'short')}`,
        )}
      />
      <PhaseList path={path} />
      <PlanActions path={path} />
      <SectionHeader title="Lessons" trailing={createCaption('Read them in any order')} />
      <ListCard>
        {lessons.map((lesson) => (
          <ActivityRow
            key={lesson.date}
            plan={path.plan}
            activity={lesson}
            label={formatDate(lesson.date, 'short')}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

export function PlanScreen(): ReactNode {
  return <PlanGate>{(path) => <PlanOverview path={path} />}</PlanGate>;
}
