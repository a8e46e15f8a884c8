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
import { SwapButton } from '../swap-button';
import type { ActivePath } from '../use-path';
import { DayStrip } from './day-strip';
import { describeShortages } from './describe-shortages';
import { MakeAheadRow } from './make-ahead-row';
import { PlannedMealRow } from './planned-meal-row';
import { useLoggedSlots } from './use-logged-slots';

function describeSwap({ leftoverRole }: ScheduledMeal): string {
  const effect =
    leftoverRole === 'makes_leftovers'
      ? "The next day's lunch and the shopping list change to match."
      : 'The shopping list changes to match.';
  return `These all suit your diet and your time. ${effect}`;
}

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
  const week = weeks[weekIndex] ?? currentWeek;
  const day = week.days[dayIndex] ?? currentDay;
  const nextDay = weeks.flatMap(({ days }) => days).find(({ date }) => date > day.date);
  const loggedSlots = useLoggedSlots(day);
  const isToday = day.date === currentDay.date;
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
          <PlannedMealRow
            key={meal.slot}
            meal={meal}
            isToday={isToday}
            isLogged={loggedSlots.includes(meal.slot)}
            swapButton={
              <SwapButton
                plan={plan}
                localDate={day.date}
                slot={meal.slot}
                hint={describeSwap(meal)}
                listOptions={() => listMealSwaps(meal, week, plan, context)}
              />
            }
          />
        ))}
        {nextDay?.meals.map(
          ({ slot, recipe, servingCount }) =>
            recipe?.isMadeAhead && (
              <MakeAheadRow key={`ahead/${slot}`} recipe={recipe} servingCount={servingCount} />
            ),
        )}
        {nextWeekStart.weekIndex < weeks.length && (
          <TextButton
            label={isCurrentWeek ? 'See next week' : 'Back to this week'}
            onPress={() => setSelection(isCurrentWeek ? nextWeekStart : position)}
            style={{ marginTop: SPACING.xs }}
          />
        )}
      </ListCard>
      <Text variant="caption" color="textMuted" isCentered>
        {isToday && day.meals.some(({ recipe }) => recipe) && 'Tap + to log a meal. '}
        Portions are a starting point, so eat to your appetite.
      </Text>
    </>
  );
}
