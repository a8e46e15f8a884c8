import type { DetectedItem } from '@pcos/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeFetch } from '../../../../../test/app/fake-fetch';
import { createFakeMealServer } from '../../../../../test/app/fake-meal-server';
import {
  MEAL_ID,
  MEAL_PATH,
  openAnalysedMeal,
  PHOTO_ROUTE,
  saveMeal,
} from '../../../../../test/app/meal-review';
import { pressControl, typeIntoField } from '../../../../../test/app/render-app';
import {
  buildDetectedItem,
  buildMeal,
  buildMealAnalysis,
  buildMealItem,
} from '../../../../../test/factories';

const UNCERTAIN_ITEM = buildDetectedItem({
  name: 'Pizza',
  foodId: 'pizza',
  alternativeFoodIds: ['quiche'],
  isConfident: false,
});
const PLATE_ITEMS = [
  UNCERTAIN_ITEM,
  buildDetectedItem({
    name: 'Banana',
    foodId: 'banana',
    alternativeFoodIds: ['pizza', 'apple'],
    isConfident: false,
  }),
];

describe('analysis', () => {
  it('asks which food it is when unsure, and takes the answer in one tap', async () => {
    const app = await openAnalysedMeal({ items: [UNCERTAIN_ITEM] });

    await pressControl("It's Quiche");

    expect(screen.queryByText('Which is it?')).toBeNull();
    expect((await saveMeal(app))?.items).toMatchObject([{ foodId: 'quiche' }]);
  });

  it('swaps a confident guess for an alternative in one tap', async () => {
    const app = await openAnalysedMeal({ items: [{ ...UNCERTAIN_ITEM, isConfident: true }] });

    await pressControl('Change Pizza to Quiche');

    expect((await saveMeal(app))?.items).toMatchObject([{ foodId: 'quiche' }]);
  });

  it('offers a similar earlier meal with its portions', async () => {
    const earlierMeal = buildMeal({ items: [buildMealItem({ name: 'Dal', portionG: 333 })] });
    const records = { meal: [earlierMeal] };
    const app = await openAnalysedMeal({ similarMealId: earlierMeal.id }, { records });

    await pressControl('Use Dal');

    expect((await saveMeal(app))?.items).toEqual(earlierMeal.items);
  });

  it.each([
    ['no_food', "We couldn't spot any food"],
    ['unreadable_photo', "We couldn't read this photo"],
    ['photo_too_large', 'This photo is too large to analyse'],
  ] as const)('explains %s without offering Retry', async (failureReason, expectedTitle) => {
    await openAnalysedMeal({ status: 'failed', failureReason, items: [] });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('is confirmed by manual entry after a failure', async () => {
    const app = await openAnalysedMeal({ status: 'failed', failureReason: 'no_food', items: [] });

    await pressControl(/^Search foods/);
    await typeIntoField('Food or dish', 'banana');
    await pressControl(/^Banana, /);

    expect(await saveMeal(app)).toMatchObject({ isConfirmed: true, hasPhoto: true });
  });

  it('shows the result of Retry after a timeout', async () => {
    const server = createFakeMealServer({
      [`POST ${MEAL_PATH}/analysis`]: () =>
        server.publishAnalysis(buildMealAnalysis({ id: MEAL_ID })),
    });
    const services = { fetch: server.fetch };
    await openAnalysedMeal({ status: 'failed', failureReason: 'timeout', items: [] }, { services });

    await pressControl('Retry');

    expect(await screen.findByRole('button', { name: 'Edit grilled salmon' })).toBeOnTheScreen();
  });

  it('does not overwrite a food that the user entered before it arrived', async () => {
    const server = createFakeMealServer();
    const app = await openAnalysedMeal(
      { status: 'analysing', items: [] },
      { services: { fetch: server.fetch } },
    );
    await pressControl(/^Search foods/);
    await typeIntoField('Food or dish', 'banana');
    await pressControl(/^Banana, /);

    server.publishAnalysis(buildMealAnalysis({ id: MEAL_ID }));
    jest.advanceTimersByTime(30_000);

    expect(await screen.findByRole('checkbox', { name: 'grilled salmon' })).not.toBeChecked();
    expect((await saveMeal(app))?.items).toMatchObject([{ foodId: 'banana' }]);
  });
});

describe('a plate', () => {
  it('ticks every detected food, and offers their alternatives unticked', async () => {
    await openAnalysedMeal({ items: PLATE_ITEMS });

    expect(await screen.findByRole('checkbox', { name: 'Pizza' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Banana' })).toBeChecked();
    expect(screen.getByRole('checkbox', { name: 'Apple' })).not.toBeChecked();
  });

  it('asks no question about a single food', async () => {
    await openAnalysedMeal({ items: PLATE_ITEMS });

    await screen.findByText("What's on your plate?");

    expect(screen.queryByText('Which is it?')).toBeNull();
  });

  it('removes a wrong food in one tap', async () => {
    const app = await openAnalysedMeal({ items: PLATE_ITEMS });

    await pressControl('Pizza', 'checkbox');

    expect((await saveMeal(app))?.items).toMatchObject([{ foodId: 'banana' }]);
  });

  it('adds an alternative in one tap', async () => {
    const app = await openAnalysedMeal({ items: PLATE_ITEMS });

    await pressControl('Quiche', 'checkbox');

    const foodIds = (await saveMeal(app))?.items.map(({ foodId }) => foodId);
    expect(foodIds).toEqual(['pizza', 'banana', 'quiche']);
  });

  it('offers no swap for a food that it already holds', async () => {
    await openAnalysedMeal({ items: PLATE_ITEMS });

    await screen.findByRole('button', { name: 'Change Banana to Apple' });

    expect(screen.queryByRole('button', { name: 'Change Banana to Pizza' })).toBeNull();
  });

  it('still offers an earlier meal after a food is unticked', async () => {
    const earlierMeal = buildMeal({ items: [buildMealItem({ name: 'Dal' })] });
    const analysis = { items: PLATE_ITEMS, similarMealId: earlierMeal.id };
    await openAnalysedMeal(analysis, { records: { meal: [earlierMeal] } });

    await pressControl('Pizza', 'checkbox');

    expect(await screen.findByRole('button', { name: 'Use Dal' })).toBeOnTheScreen();
  });

  it('is no longer asked about once an earlier meal is used', async () => {
    const earlierMeal = buildMeal({ items: [buildMealItem({ name: 'Dal' })] });
    const analysis = { items: PLATE_ITEMS, similarMealId: earlierMeal.id };
    await openAnalysedMeal(analysis, { records: { meal: [earlierMeal] } });

    await pressControl('Use Dal');

    expect(screen.queryByText("What's on your plate?")).toBeNull();
  });
});

describe('a chosen area of the photo', () => {
  async function chooseArea(regionItem: DetectedItem, items = [buildDetectedItem()]) {
    const identifyRegion = jest.fn(() => ({ item: regionItem }));
    const fetch = createFakeFetch({
      ...PHOTO_ROUTE,
      [`POST ${MEAL_PATH}/regions`]: identifyRegion,
    });
    const app = await openAnalysedMeal({ items }, { services: { fetch } });
    await pressControl('Show the whole photo and its areas');
    await pressControl('Add the food at the top right');
    return { app, identifyRegion };
  }

  it('adds the food at that point', async () => {
    const { identifyRegion } = await chooseArea(buildDetectedItem({ name: 'Peas' }));

    expect(await screen.findByRole('button', { name: 'Edit Peas' })).toBeOnTheScreen();
    expect(identifyRegion).toHaveBeenCalledWith({ x: 0.7, y: 0.3 });
  });

  it('asks about its own food before an earlier guess', async () => {
    const item = buildDetectedItem({
      name: 'Banana',
      foodId: 'banana',
      alternativeFoodIds: ['apple'],
      isConfident: false,
    });

    await chooseArea(item, [UNCERTAIN_ITEM]);

    expect(await screen.findByRole('button', { name: "It's Apple" })).toBeOnTheScreen();
  });

  it('asks about the next candidate when the meal holds the uncertain guess', async () => {
    await chooseArea(UNCERTAIN_ITEM, [{ ...UNCERTAIN_ITEM, isConfident: true }]);

    expect(await screen.findByRole('button', { name: "It's Quiche" })).toBeOnTheScreen();
  });

  it('adds nothing when the meal holds the confident guess', async () => {
    const pizza = { ...UNCERTAIN_ITEM, isConfident: true };

    await chooseArea(pizza, [pizza]);

    expect(await screen.findByText('Pizza is already in this meal')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const { app } = await chooseArea(buildDetectedItem({ name: 'Peas' }));
    await screen.findByRole('button', { name: 'Edit Peas' });

    fireEvent.press(await screen.findByText('Undo'));

    expect((await saveMeal(app))?.items).toMatchObject([{ name: 'grilled salmon' }]);
  });
});
