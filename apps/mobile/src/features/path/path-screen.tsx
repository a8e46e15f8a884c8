import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { openPaywall } from '../paywall';
import { CompletedPlan } from './completed-plan';
import { PathIntro } from './path-intro';
import { PlanDownload } from './plan-download';
import { RunningPlan } from './running-plan';
import { usePath } from './use-path';

const LOCKED_TEXT = {
  title: 'A plan that fits your life',
  message: 'Twelve weeks built around your goal, your diet and the time you have.',
};

const LOCKED_WITH_PLAN_TEXT = {
  title: 'Your plan is saved',
  message: 'Everything you ticked is still here, and opens again with Premium.',
};

export function PathScreen(): ReactNode {
  const state = usePath();
  switch (state.status) {
    case 'reading':
      return <Screen />;
    case 'locked':
      return (
        <PathIntro
          {...(state.hasPlan ? LOCKED_WITH_PLAN_TEXT : LOCKED_TEXT)}
          action={{ label: 'Unlock Path', onPress: () => openPaywall('open_path') }}
        />
      );
    case 'downloading':
      return (
        <Screen>
          <TabHeader title="Your Path" />
          <PlanDownload />
        </Screen>
      );
    case 'ready':
      if (state.path?.position.isComplete) return <CompletedPlan path={state.path} />;
      if (state.path) return <RunningPlan path={state.path} />;
      return (
        <PathIntro
          title="Let's build your plan"
          message="A few questions, about two minutes. You can change your answers later."
          action={{ label: 'Set up my Path', onPress: () => router.push('/plan/setup') }}
        />
      );
  }
}
