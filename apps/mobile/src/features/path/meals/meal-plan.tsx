import {
  listMealShortages,
  listMealSwaps,
  listSuitableRecipes,
  type ScheduledMeal,
} from '@pcos/core';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { TextButton } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headers';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { SwapSheet } from '../swap-sheet';
import type { ActivePath } from '../use-path';
import { DayStrip } from './day-strip';
import { describeShortages } from './describe-shortages';
import { PlannedMealRow } from './planned-meal-row';

function ShortageBanner({ path: { plan, context } }: { path: ActivePath }): ReactNode {
  const recipes = listSuitableRecipes(context.catalogue.recipes, context.profile, plan.preferences);
  const shortages = listMealShortages(recipes);
  if (shortages.length === 0) return null;
  const action = { label: 'Change', onPress: () => router.push('/plan/adjust') };
  return <Banner icon={Info} tone="meal" message={describeShortages(shortages)} action={action} />;
}

export function MealPlan({ path }: { path: ActivePath }): ReactNode {
  const { plan, context, weeks, position, currentWeek, currentDay } = path;
  const [{ weekIndex, dayIndex }, setSelection] = useState(position);
  const [swappedMeal, setSwappedMeal] = useState<ScheduledMeal | null>(null);
  const week = weeks[weekIndex] ?? currentWeek;
  const day = week.days[dayIndex] ?? currentDay;
  const isCurrentWeek = weekIndex === position.weekIndex;
  const nextWeekStart = { ...position, weekIndex: position.weekIndex + 1, dayIndex: 0 };
  return (
    <>
      <SectionHeader
        title={isCurrentWeek ? "This week's meals" : "Next week's meals"}
        trailing={
          <TextButton
            label="Shopping list"
            onPress={() => router.push({ pathname: '/plan/shopping', params: { weekIndex } })}
          />
        }
      />
      <ShortageBanner path={path} />
      <DayStrip
        dates={week.days.map(({ date }) => date)}
        selectedDate={day.date}
        today={currentDay.date}
        onSelect={(index) => setSelection({ ...position, weekIndex, dayIndex: index })}
      />
      <ListCard>
        {day.meals.map((meal) => (
          <PlannedMealRow key={meal.slot} meal={meal} onSwap={() => setSwappedMeal(meal)} />
        ))}
        {nextWeekStart.weekIndex < weeks.length && (
          <TextButton
            label={isCurrentWeek ? 'See next week' : 'Back to this week'}
            onPress={() => setSelection(isCurrentWeek ? nextWeekStart : position)}
            style={{ marginTop: SPACING.xs }}
          />
        )}
      </ListCard>
      <Text variant="caption" color="textMuted" isCentered>
        Portions are a starting point. Eat to your appetite.
      </Text>
      {swappedMeal && (
        <SwapSheet
          plan={plan}
          localDate={day.date}
          slot={swappedMeal.slot}
          hint="These all suit your diet and your time. The shopping list updates to match."
          options={listMealSwaps(swappedMeal, week, plan, context)}
          onClose={() => setSwappedMeal(null)}
        />
      )}
    </>
  );
}
