import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useEntitlements } from '../../../account/entitlements';
import { ListCard } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { ContentTile } from '../content-tile';
import { usePath } from '../use-path';
import { DayActivities } from './day-activities';

/** Shown only during a trial, so that a member who wants no plan is not asked for ever. */
function SetupInvitation(): ReactNode {
  const isOnTrial = useEntitlements().entitlements.some(({ status }) => status === 'trial');
  if (!isOnTrial) return null;
  return (
    <ListCard>
      <ListRow
        title="Build your Path"
        subtitle="Two minutes, and part of your trial"
        leading={<ContentTile illustration="seedling" />}
        onPress={() => router.push('/plan/setup')}
      />
    </ListCard>
  );
}

/** For the Today tab: the tasks of a running plan, or an invitation to set up the first one. */
export function PathChecklist(): ReactNode {
  const state = usePath();
  if (state.status !== 'ready') return null;
  if (state.latestPlan === null) return <SetupInvitation />;
  if (state.path === null || state.path.position.isComplete) return null;
  return <DayActivities path={state.path} title="Your Path" />;
}
