import type { Meal, MealAnalysis } from '@pcos/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { createFakeFetch } from '../../../../../test/app/fake-fetch';
import { createFakeMealServer } from '../../../../../test/app/fake-meal-server';
import {
  pressControl,
  renderApp,
  typeIntoField,
  type AppOptions,
  type RenderedApp,
} from '../../../../../test/app/render-app';
import {
  buildDetectedItem,
  buildMeal,
  buildMealAnalysis,
  buildMealItem,
  buildPendingMeal,
} from '../../../../../test/factories';

const MEAL_ID = '0b8f7d0e-6c1a-4a57-9d53-0f4f6f3f2a11';
const MEAL_PATH = `/v1/meals/${MEAL_ID}`;
const PHOTO_ROUTE = { [`GET ${MEAL_PATH}/photo`]: () => new Response(Uint8Array.of(1, 2, 3)) };
const UNSURE_ITEM = buildDetectedItem({
  name: 'Pizza',
  foodId: 'pizza',
  alternativeFoodIds: ['quiche'],
  isConfident: false,
});

function openSavedMeal(overrides: Partial<Meal> = {}, options: AppOptions = {}) {
  const meal = [buildMeal({ id: MEAL_ID, ...overrides })];
  return renderApp({ ...options, url: `/meal/${MEAL_ID}`, records: { meal } });
}

function openAnalysedMeal(overrides: Partial<MealAnalysis>, options: AppOptions = {}) {
  const meal = [buildPendingMeal({ id: MEAL_ID }), ...(options.records?.meal ?? [])];
  const mealAnalysis = [buildMealAnalysis({ id: MEAL_ID, ...overrides })];
  return renderApp({ ...options, url: `/meal/${MEAL_ID}`, records: { meal, mealAnalysis } });
}

/** Presses Save and returns the stored meal. */
async function saveMeal(app: RenderedApp) {
  await pressControl('Save meal');
  await screen.findByRole('button', { name: 'Profile' });
  return (await app.listStoredRecords('meal')).find(({ id }) => id === MEAL_ID);
}

describe('analysis', () => {
  it('asks which food it is when unsure, and takes the answer in one tap', async () => {
    const app = await openAnalysedMeal({ items: [UNSURE_ITEM] });

    await pressControl("It's Quiche");

    expect(screen.queryByText('Which is it?')).toBeNull();
    expect((await saveMeal(app))?.items).toMatchObject([{ foodId: 'quiche' }]);
  });

  it('swaps a confident guess for an alternative in one tap', async () => {
    const app = await openAnalysedMeal({ items: [{ ...UNSURE_ITEM, isConfident: true }] });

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

  it('adds the food in a chosen area of the photo', async () => {
    const identify = jest.fn(() => ({ item: buildDetectedItem({ name: 'Peas' }) }));
    const fetch = createFakeFetch({ ...PHOTO_ROUTE, [`POST ${MEAL_PATH}/regions`]: identify });
    await openAnalysedMeal({}, { services: { fetch } });

    await pressControl('Show the whole photo and its areas');
    await pressControl('Add the food at the top right');

    expect(await screen.findByRole('button', { name: 'Edit Peas' })).toBeOnTheScreen();
    expect(identify).toHaveBeenCalledWith({ x: 0.7, y: 0.3 });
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

    expect(await screen.findByRole('button', { name: 'Add grilled salmon' })).toBeOnTheScreen();
    expect((await saveMeal(app))?.items).toMatchObject([{ foodId: 'banana' }]);
  });
});

describe('editing', () => {
  it('scales every nutrient from 100 g to 18 g', async () => {
    const item = buildMealItem({ portionG: 100, calories: 500, proteinG: 25, fibreG: 12.5 });
    const app = await openSavedMeal({ items: [item] });
    await pressControl('Edit grilled salmon');

    await typeIntoField('Weight', '1');
    await typeIntoField('Weight', '18');
    await pressControl('Done');

    expect(await screen.findByLabelText('Meal score 60 out of 100')).toBeOnTheScreen();
    const savedItem = (await saveMeal(app))?.items[0];
    expect(savedItem?.calories).toBeCloseTo(90, 9);
    expect(savedItem?.fibreG).toBeCloseTo(2.25, 9);
  });

  it('sets a household portion', async () => {
    const app = await openSavedMeal({
      items: [buildMealItem({ name: 'Banana', foodId: 'banana', portionG: 118 })],
    });
    await pressControl('Edit Banana');

    await pressControl('1 cup', 'radio');
    await pressControl('Done');

    expect((await saveMeal(app))?.items).toMatchObject([{ portionG: 150 }]);
  });

  it.each([
    ['oil', 'vegetable_oil'],
    ['butter', 'butter'],
  ])('adds %s in one tap', async (label, foodId) => {
    const app = await openSavedMeal();

    await pressControl(`Cooked with ${label}`, 'checkbox');

    expect((await saveMeal(app))?.items[1]).toMatchObject({ foodId, portionG: 14 });
  });

  it('refuses a time in the future', async () => {
    await openSavedMeal();

    await pressControl('Time: 12:00');
    await pickDateOrTime('12:01');

    expect(await screen.findByRole('button', { name: 'Save meal' })).toBeDisabled();
  });

  it('uploads the photo again when a deletion is undone', async () => {
    const server = createFakeMealServer(PHOTO_ROUTE);
    await openSavedMeal({ hasPhoto: true }, { services: { fetch: server.fetch } });
    await screen.findByText('Your photo · figures are estimates');

    await pressControl('Delete meal');
    fireEvent.press(await screen.findByText('Undo'));

    await waitFor(() => expect(server.uploadedMealIds).toEqual([MEAL_ID]));
  });
});

describe('figures', () => {
  it.each([
    [[null], 'Fibre: Unknown'],
    [[null, 3], 'Fibre: at least 3 g'],
    [[null, 0], 'Fibre: Unknown'],
    [[0], 'Fibre: 0 g'],
  ])('shows fibre values %j as "%s"', async (amounts, expectedLabel) => {
    await openSavedMeal({ items: amounts.map((fibreG) => buildMealItem({ fibreG })) });

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it.each([
    ['hideCalories', /calorie|kcal|310/i],
    ['hideMealScore', /score|steady|rule of thumb|^75$/i],
  ])('with %s, no text or label matches %s', async (setting, pattern) => {
    await openSavedMeal({}, { profile: { [setting]: true } });

    await pressControl('Edit grilled salmon');

    const options = { includeHiddenElements: true };
    expect(screen.queryAllByText(pattern, options)).toEqual([]);
    expect(screen.queryAllByLabelText(pattern, options)).toEqual([]);
  });
});

it('locks a meal outside the free history', async () => {
  await openSavedMeal({ localDate: '2026-05-01' });

  expect(await screen.findByText('This meal is more than 30 days old')).toBeOnTheScreen();
});
