import { findActivePause } from '@pcos/core';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { useRecords } from '../../account/use-records';
import { useToday } from '../../services/use-today';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/button';
import { TabHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { DayActivities } from './activities/day-activities';
import { WorkoutPlan } from './activities/workout-plan';
import { GoalCard, isGoalVisible } from './goal/goal-card';
import { MealPlan } from './meals/meal-plan';
import { CurrentPhaseCard, findPhaseTemplate } from './phase-cards';
import type { ActivePath } from './use-path';

function PregnancyNotice(): ReactNode {
  const pregnancies = useRecords('pause')?.filter((pause) => pause.reason === 'pregnancy');
  if (findActivePause(pregnancies ?? [], useToday()) === null) return null;
  return (
    <Banner
      icon={Info}
      tone="water"
      message="These meals and workouts weren't written for pregnancy. Ask your midwife which ones suit you."
    />
  );
}

export function RunningPlan({ path }: { path: ActivePath }): ReactNode {
  const { plan, position, currentWeek, currentDay } = path;
  const weekText = `Week ${position.weekIndex + 1} of ${plan.weeks.length}`;
  const phaseTitle = findPhaseTemplate(path, currentWeek.phase)?.title;
  const hasGoalCard = isGoalVisible(path);
  return (
    <Screen>
      <TabHeader
        overline={phaseTitle ? `${weekText} · ${phaseTitle}` : weekText}
        title="Your Path"
        trailing={
          <IconButton
            label="Your plan"
            icon={SlidersHorizontal}
            color="primary"
            backgroundColor="primaryContainer"
            onPress={() => router.push('/plan')}
          />
        }
      />
      <PregnancyNotice />
      {hasGoalCard ? <GoalCard path={path} /> : <CurrentPhaseCard path={path} />}
      <DayActivities path={path} title="Today" />
      <MealPlan key={`${plan.id}/${currentDay.date}`} path={path} />
      <WorkoutPlan path={path} />
      {hasGoalCard && <CurrentPhaseCard path={path} />}
    </Screen>
  );
}
