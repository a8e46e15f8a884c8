import type { MealAnalysis } from '@pcos/core';
import { buildDetectedItem } from '../../factories';
import { choosePhoto, createFoodPhoto, replaceAnalyses } from '../support/meal-actions';
import { fillField, openUrl, pressButton, type TourAction, type TourStop } from './tour-stop';

const UNCERTAIN_ITEM = buildDetectedItem({
  name: 'Paella',
  foodId: 'paella',
  alternativeFoodIds: ['risotto', 'biryani'],
  isConfident: false,
});

function reviewPhoto(analysis: Partial<MealAnalysis>): TourAction {
  return async (page) => {
    await replaceAnalyses(page, analysis);
    await pressButton('Log a meal')(page);
    await choosePhoto(page, await createFoodPhoto());
  };
}

export const MEAL_STOPS: TourStop[] = [
  {
    name: 'Analysis in progress',
    route: '/meal/[mealId]',
    actions: [openUrl('/'), reviewPhoto({ status: 'analysing', items: [] })],
    readyText: 'Looking at your photo',
  },
  {
    name: 'Keep a draft',
    route: '/meal/[mealId]',
    actions: [pressButton('Back')],
    readyText: 'Keep this meal for later?',
  },
  {
    name: 'Failed analysis',
    route: '/meal/[mealId]',
    actions: [
      pressButton('Discard'),
      reviewPhoto({ status: 'failed', failureReason: 'timeout', items: [] }),
    ],
    readyText: 'The analysis took too long',
  },
  {
    name: 'Uncertain analysis',
    route: '/meal/[mealId]',
    actions: [pressButton('Delete meal'), reviewPhoto({ items: [UNCERTAIN_ITEM] })],
    readyText: 'Which is it?',
  },
  {
    name: 'Alternatives and photo areas',
    route: '/meal/[mealId]',
    actions: [pressButton("It's Paella"), pressButton(/^Show the whole photo/)],
    readyText: 'Top left',
  },
  {
    name: 'Plate',
    route: '/meal/[mealId]',
    actions: [
      pressButton('Delete meal'),
      reviewPhoto({ items: [UNCERTAIN_ITEM, buildDetectedItem()] }),
    ],
    readyText: 'on your plate?',
  },
  {
    name: 'Meal capture',
    route: '/meal/capture',
    actions: [
      pressButton('Delete meal'),
      (page) => page.unrouteAll({ behavior: 'wait' }),
      pressButton('Log a meal'),
    ],
    readyText: 'Have it again',
  },
  {
    name: 'Food search',
    route: '/meal/capture',
    actions: [pressButton('Search foods')],
    readyText: 'Type nutrients',
  },
  {
    name: 'Food results',
    route: '/meal/capture',
    actions: [fillField('Food or dish', 'chicken')],
    readyText: /^Foods$/,
  },
  {
    name: 'Typed nutrients',
    route: '/meal/capture',
    actions: [pressButton('Cancel'), pressButton('Type nutrients')],
    readyText: 'Add to meal',
  },
  {
    name: 'Review meal',
    route: '/meal/capture',
    actions: [pressButton('Cancel'), pressButton('Repeat Grilled salmon')],
    readyText: 'Save meal',
  },
  {
    name: 'Edit meal',
    route: '/meal/[mealId]',
    actions: [openUrl('/'), pressButton(/^Grilled salmon,/)],
    readyText: 'Log this again now',
  },
  {
    name: 'Edit food',
    route: '/meal/[mealId]',
    actions: [pressButton('Edit Grilled salmon')],
    readyText: 'Swap food',
  },
  {
    name: 'Score rules',
    route: '/meal/[mealId]',
    actions: [pressButton('Cancel'), pressButton('About our rule of thumb')],
    readyText: 'Every meal starts',
    requiredFigure: 'mealScore',
  },
];
