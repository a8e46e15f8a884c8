import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { createFakeMealServer } from '../../../../../test/app/fake-meal-server';
import { MEAL_ID, openSavedMeal, PHOTO_ROUTE, saveMeal } from '../../../../../test/app/meal-review';
import { pressControl, typeIntoField } from '../../../../../test/app/render-app';
import { buildMealItem } from '../../../../../test/factories';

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

  expect(await screen.findByText('This meal is over 30 days old')).toBeOnTheScreen();
});

it('warns that a meal moved outside the free history will be locked', async () => {
  await openSavedMeal();

  await pressControl(/^Date:/);
  await pickDateOrTime('2026-05-01');

  expect(await screen.findByText(/^This is over 30 days ago/)).toBeOnTheScreen();
});

it('logs a saved meal again at the current time', async () => {
  const app = await openSavedMeal({ localDate: '2026-06-14' });

  await pressControl('Log this again now');

  await screen.findByText('Added to today');
  const meals = await app.listStoredRecords('meal');
  expect(meals.map(({ localDate }) => localDate)).toEqual(['2026-06-15', '2026-06-14']);
});
