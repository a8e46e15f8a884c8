import { syncRequestSchema } from '@pcos/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeCamera } from '../../../../../test/app/fake-camera';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { createFakeMealServer } from '../../../../../test/app/fake-meal-server';
import { pressControl, renderApp, typeIntoField } from '../../../../../test/app/render-app';
import { buildCustomFood, buildMeal, buildMealItem } from '../../../../../test/factories';

const CAPTURE_URL = '/meal/capture';

async function tapControls(names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

async function waitForToday() {
  await screen.findByRole('button', { name: 'Profile' });
}

async function saveMeal() {
  await pressControl('Save meal');
  await waitForToday();
}

function createOnlineServices() {
  return { fetch: createFakeMealServer().fetch };
}

describe('tap limits from Today', () => {
  it('saves a photographed meal in 3 taps', async () => {
    const app = await renderApp({ services: createOnlineServices() });

    await tapControls(['Log a meal', 'Take photo', 'Save meal']);

    await waitForToday();
    expect(await app.listStoredRecords('meal')).toMatchObject([
      { hasPhoto: true, isConfirmed: true, items: [{ name: 'grilled salmon' }] },
    ]);
  });

  it('repeats a recent meal in 3 taps', async () => {
    const meal = buildMeal({ localDate: '2026-06-14' });
    const app = await renderApp({ records: { meal: [meal] } });

    await tapControls(['Log a meal', 'Repeat grilled salmon', 'Save meal']);

    await waitForToday();
    expect(await app.listStoredRecords('meal')).toMatchObject([
      { localDate: '2026-06-15', items: meal.items },
      meal,
    ]);
  });

  it('saves two foods by search in 6 taps', async () => {
    const app = await renderApp();

    await tapControls(['Log a meal', 'Search foods']);
    await typeIntoField('Food or dish', 'porridge');
    await tapControls([/^Porridge, /, 'Add a food']);
    await typeIntoField('Food or dish', 'banana');
    await tapControls([/^Banana, /, 'Save meal']);

    await waitForToday();
    expect(await app.listStoredRecords('meal')).toMatchObject([
      { items: [{ foodId: 'porridge' }, { foodId: 'banana' }] },
    ]);
  });
});

describe('a photo', () => {
  it('is saved as pending without a review when the phone is offline', async () => {
    const app = await renderApp();

    await tapControls(['Log a meal', 'Take photo']);

    await waitForToday();
    expect(await app.listStoredRecords('meal')).toMatchObject([{ isConfirmed: false, items: [] }]);
  });

  it('is deleted when its draft is discarded', async () => {
    const app = await renderApp({ services: createOnlineServices() });
    await tapControls(['Log a meal', 'Take photo']);

    await tapControls(['Back', 'Discard']);

    await screen.findByText('Meal deleted');
    expect(await app.listStoredRecords('meal')).toEqual([]);
  });

  it('stays unconfirmed, with its edits, when its draft is kept', async () => {
    const app = await renderApp({ services: createOnlineServices() });
    await tapControls(['Log a meal', 'Take photo', 'Increase portion of grilled salmon']);

    await tapControls(['Back', 'Keep for later']);

    await waitForToday();
    expect(await app.listStoredRecords('meal')).toMatchObject([
      { isConfirmed: false, items: [{ portionG: 225 }] },
    ]);
  });

  it('whose meal the server rejects says so', async () => {
    const rejectMutations = (body: unknown) => ({
      outcomes: syncRequestSchema.parse(body).mutations.map(({ mutationId }) => ({
        mutationId,
        status: 'rejected',
        rejectionReason: 'future_date',
        record: null,
      })),
      changes: [],
      cursor: 1,
      hasMoreChanges: false,
    });
    const { fetch } = createFakeMealServer({ 'POST /v1/sync': rejectMutations });
    await renderApp({ services: { fetch } });

    await tapControls(['Log a meal', 'Take photo']);

    expect(await screen.findByText("This meal isn't in your account yet")).toBeOnTheScreen();
  });

  it('that cannot be compressed shows a message', async () => {
    const compressPhoto = () => Promise.reject(new Error('Not an image'));
    await renderApp({ url: CAPTURE_URL, services: { compressPhoto } });

    await pressControl('Choose a photo');

    expect(await screen.findByText(/couldn't read that photo/)).toBeOnTheScreen();
  });
});

it('opens the system settings when camera permission is blocked', async () => {
  const openSystemSettings = jest.fn(() => Promise.resolve());
  const camera = createFakeCamera({ getPermission: () => Promise.resolve('blocked') });
  await renderApp({ url: CAPTURE_URL, services: { camera, openSystemSettings } });

  await pressControl('Open Settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

it('saves a meal added to yesterday on yesterday, at the chosen time', async () => {
  const records = { meal: [buildMeal({ localDate: '2026-06-01' })] };
  const app = await renderApp({ url: `${CAPTURE_URL}?date=2026-06-14`, records });

  await tapControls(['Repeat grilled salmon', 'Time: 12:00']);
  await pickDateOrTime('19:30');
  await saveMeal();

  const [meal] = await app.listStoredRecords('meal');
  expect(meal).toMatchObject({
    localDate: '2026-06-14',
    loggedAt: Date.parse('2026-06-14T19:30Z'),
  });
});

it('leaves lunch unchanged when it is repeated and then edited', async () => {
  const lunch = buildMeal();
  const app = await renderApp({ url: CAPTURE_URL, records: { meal: [lunch] } });

  await tapControls(['Repeat grilled salmon', 'Increase portion of grilled salmon']);
  await saveMeal();

  const meals = await app.listStoredRecords('meal');
  expect(meals.find(({ id }) => id === lunch.id)).toEqual(lunch);
  expect(meals.find(({ id }) => id !== lunch.id)?.items).toMatchObject([{ portionG: 225 }]);
});

it('offers a frequent food at its last portion', async () => {
  const items = [buildMealItem({ name: 'Kefir', portionG: 180 })];
  await renderApp({
    url: CAPTURE_URL,
    records: { meal: [buildMeal({ items }), buildMeal({ items })] },
  });

  await pressControl('Search foods');

  expect(await screen.findByText('Your usual')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Kefir, 180 g' })).toBeOnTheScreen();
});

describe('typed nutrients', () => {
  it('are saved as a custom food, with blank fields unknown', async () => {
    const app = await renderApp({ url: CAPTURE_URL });
    await pressControl('Type nutrients');
    await typeIntoField('Name', 'Seed crackers');
    await typeIntoField('Protein', '4,5');
    await typeIntoField('Weight', '30');

    await pressControl('Save to my foods', 'switch');
    await pressControl('Add to meal');
    await saveMeal();

    expect(await app.listStoredRecords('customFood')).toMatchObject([
      { name: 'Seed crackers', portionG: 30, proteinG: 4.5, fibreG: null },
    ]);
  });

  it.each([
    ['Protein', '5001', 'Enter a number from 0 to 5000'],
    ['Fat', 'lots', 'Enter a number from 0 to 5000'],
    ['Weight', '0', 'Enter a weight from 0.1 to 5000 g'],
  ])('refuse %s of "%s"', async (label, text, expectedError) => {
    await renderApp({ url: CAPTURE_URL });
    await pressControl('Type nutrients');
    await typeIntoField('Name', 'Soup');

    await typeIntoField(label, text);
    await pressControl('Add to meal');

    expect(await screen.findByText('Check the marked fields above')).toBeOnTheScreen();
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('return to the search that opened them on Cancel', async () => {
    await renderApp({ url: CAPTURE_URL });
    await pressControl('Search foods');
    fireEvent.press(await screen.findByText('Type nutrients'));

    await pressControl('Cancel');

    expect(await screen.findByLabelText('Food or dish')).toBeOnTheScreen();
  });

  it('are not discarded without a question', async () => {
    await renderApp({ url: CAPTURE_URL });
    await pressControl('Type nutrients');
    await typeIntoField('Name', 'Soup');

    await pressControl('Cancel');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a custom food', () => {
  const records = { customFood: [buildCustomFood({ name: 'Crème caramel by Mum' })] };

  it('is found by the start of its words, without accents', async () => {
    await renderApp({ url: CAPTURE_URL, records });
    await pressControl('Search foods');

    await typeIntoField('Food or dish', 'mum creme');

    expect(await screen.findByRole('button', { name: /^Crème caramel by Mum,/ })).toBeOnTheScreen();
  });

  it('can be corrected', async () => {
    const app = await renderApp({ url: CAPTURE_URL, records });
    await tapControls(['Search foods', 'Edit Crème caramel by Mum']);

    await typeIntoField('Fibre', '1');
    await pressControl('Save food');

    await screen.findByText('My foods');
    expect(await app.listStoredRecords('customFood')).toMatchObject([{ fibreG: 1 }]);
  });
});
