import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { NavigationHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { PlanDownload } from './plan-download';
import { usePath, type ActivePath, type PathState } from './use-path';

/** Unlike a redirect, this returns to the open tabs instead of stacking a second copy. */
function ReturnToPathTab(): ReactNode {
  useFocusEffect(useCallback(() => router.dismissTo('/path'), []));
  return <Screen />;
}

/** Replaces a screen of the plan while its data is missing or locked. */
export function PendingPlanScreen({ state }: { state: PathState }): ReactNode {
  if (state.status === 'locked') return <ReturnToPathTab />;
  return (
    <Screen header={<NavigationHeader title="" />}>
      {state.status === 'downloading' && <PlanDownload />}
    </Screen>
  );
}

/** Renders a screen that needs a plan. Without one, the Path tab says what is missing. */
export function PlanGate({ children }: { children: (path: ActivePath) => ReactNode }): ReactNode {
  const state = usePath();
  if (state.status !== 'ready') return <PendingPlanScreen state={state} />;
  return state.path === null ? <ReturnToPathTab /> : children(state.path);
}
