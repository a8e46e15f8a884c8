import { getMealStatus, scoreMealItems, type Meal, type MealStatus } from '@pcos/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSettings } from '../../account/settings-context';
import { useRecord } from '../../account/use-records';
import { useFormatter } from '../../format/formatter';
import { Badge } from '../../ui/badge';
import { ListRow } from '../../ui/list-row';
import { describeProteinAndFibre, formatMealTitle } from './describe-meal';
import { MealThumbnail } from './meal-thumbnail';
import { ScoreBadge } from './score-badge';

const UNCONFIRMED_TEXTS: Record<MealStatus, { detail: string; badge: string }> = {
  pending: { detail: 'Pending analysis', badge: 'Pending' },
  analysing: { detail: 'In progress', badge: 'Analysing' },
  ready: { detail: 'Ready to review', badge: 'Check this' },
  failed: { detail: 'No foods yet', badge: 'Add foods' },
};

function openMeal(meal: Meal): void {
  router.push(`/meal/${meal.id}`);
}

function ConfirmedMealRow({ meal }: { meal: Meal }): ReactNode {
  const formatter = useFormatter();
  const { hideMealScore } = useSettings();
  const { score } = scoreMealItems(meal.items);
  const title = formatMealTitle(meal.items);
  const details = [formatter.formatTime(meal), ...describeProteinAndFibre(meal.items, formatter)];
  const scoreDetails = hideMealScore ? [] : [`meal score ${score}`];
  return (
    <ListRow
      title={title}
      subtitle={details.join(' · ')}
      accessibilityLabel={[title, ...details, ...scoreDetails].join(', ')}
      leading={<MealThumbnail meal={meal} />}
      trailing={<ScoreBadge score={score} />}
      onPress={() => openMeal(meal)}
    />
  );
}

function UnconfirmedMealRow({ meal }: { meal: Meal }): ReactNode {
  const { formatTime } = useFormatter();
  const analysis = useRecord('mealAnalysis', meal.id) ?? null;
  const hasOwnItems = meal.items.length > 0;
  const items = hasOwnItems ? meal.items : (analysis?.items ?? []);
  const texts = UNCONFIRMED_TEXTS[hasOwnItems ? 'ready' : getMealStatus(meal, analysis)];
  return (
    <ListRow
      title={items.length > 0 ? formatMealTitle(items) : 'Meal photo'}
      subtitle={`${formatTime(meal)} · ${texts.detail}`}
      leading={<MealThumbnail meal={meal} />}
      trailing={<Badge label={texts.badge} tone="meal" />}
      onPress={() => openMeal(meal)}
    />
  );
}

/** A row of a ListCard that opens the meal. */
export function MealRow({ meal }: { meal: Meal }): ReactNode {
  return meal.isConfirmed ? <ConfirmedMealRow meal={meal} /> : <UnconfirmedMealRow meal={meal} />;
}
