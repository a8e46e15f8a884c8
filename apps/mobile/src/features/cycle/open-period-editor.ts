import { router } from 'expo-router';

/** The logs feature imports this one, so its `openLogSheet` cannot be used here. */
export function openPeriodEditor(periodId: string): void {
  router.navigate({ pathname: '/log', params: { tab: 'period', recordId: periodId } });
}
