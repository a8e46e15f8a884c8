import type { Catalogue } from '@pcos/core';
import { screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse, createFakeFetch } from '../../../../../test/app/fake-fetch';
import {
  pressControl,
  renderApp,
  typeIntoField,
  type AppOptions,
} from '../../../../../test/app/render-app';
import { renderAppWithContent } from '../../../../../test/app/render-app-with-content';
import { buildCatalogue, buildLesson, buildRecipe } from '../../../../../test/content-factories';
import { buildEntitlement } from '../../../../../test/factories';

const CATALOGUE = buildCatalogue({
  recipes: [
    buildRecipe(),
    buildRecipe({
      id: 'prawn_curry',
      title: 'Prawn curry',
      summary: 'Made with vegetarian stock.',
      mealTypes: ['dinner'],
      ingredientIds: [],
      diets: ['pescatarian'],
      isPremium: true,
    }),
    buildRecipe({ id: 'porridge', title: 'Porridge', mealTypes: ['breakfast'], ingredientIds: [] }),
  ],
  lessons: [buildLesson(), buildLesson({ id: 'weight', title: 'Weight', mentionsWeight: true })],
});

function renderCachedLibrary(options: AppOptions = {}) {
  return renderAppWithContent(CATALOGUE, { url: '/library', ...options });
}

async function expectCardTitles(expectedTitles: string[]): Promise<void> {
  await waitFor(() => {
    const cards = screen.getAllByRole('button', { name: /, \d+ min/ });
    expect(cards.map(({ props }) => String(props['accessibilityLabel']).split(',')[0])).toEqual(
      expectedTitles,
    );
  });
}

describe('browsing', () => {
  it('lists the recipes that the user can open first', async () => {
    await renderCachedLibrary();

    await expectCardTitles(['Lentil salad', 'Porridge', 'Prawn curry']);
  });

  it.each([
    ['FETA', ['Lentil salad']],
    ['lentils', ['Lentil salad']],
    ['shrimp dinner', ['Prawn curry']],
    ['vegetarian', ['Lentil salad', 'Porridge']],
  ])('finds "%s"', async (query, expectedTitles) => {
    await renderCachedLibrary();

    await typeIntoField('Search the Library', query);

    await expectCardTitles(expectedTitles);
  });

  it('offers the section that matches a search', async () => {
    await renderCachedLibrary();
    await typeIntoField('Search the Library', 'strength');

    await pressControl('Show routines');

    await expectCardTitles(['Short circuit']);
  });

  it('shows the recipes of either of two selected meals', async () => {
    await renderCachedLibrary();

    await pressControl('Breakfast', 'checkbox');
    await pressControl('Dinner', 'checkbox');

    await expectCardTitles(['Porridge', 'Prawn curry']);
  });

  it("starts with the profile's diet as a filter", async () => {
    await renderCachedLibrary({ profile: { dietPreferences: ['vegetarian'] } });

    await expectCardTitles(['Lentil salad', 'Porridge']);
  });

  it('lists a saved favourite', async () => {
    await renderCachedLibrary();

    await pressControl('Save to favourites: Porridge', 'checkbox');
    await pressControl('Favourites', 'radio');

    await expectCardTitles(['Porridge']);
  });

  it('removes a favourite that two phones both saved', async () => {
    const favourite = [1, 2].map(() => ({ id: crypto.randomUUID(), contentId: 'porridge' }));
    await renderCachedLibrary({ records: { favourite } });
    await pressControl('Favourites', 'radio');

    await pressControl('Save to favourites: Porridge', 'checkbox');

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });
});

describe('hidden numbers', () => {
  it('leaves the score out of a card', async () => {
    await renderCachedLibrary({ profile: { hideMealScore: true } });

    expect(await screen.findByLabelText('Lentil salad, 15 min · 13 g fibre')).toBeOnTheScreen();
  });

  it('leaves calories out of a recipe', async () => {
    await renderCachedLibrary({ url: '/recipe/lentil_salad', profile: { hideCalories: true } });

    await screen.findByLabelText('Protein: 24 g');

    expect(screen.queryByText(/507|kcal|calories/i)).toBeNull();
    expect(screen.queryByLabelText(/507|kcal|calories/i)).toBeNull();
  });

  it.each([{ hideWeight: true }, { hideCalories: true }])(
    'lists no weight lesson with %j',
    async (profile) => {
      await renderCachedLibrary({ profile });

      await pressControl('Lessons', 'radio');

      await expectCardTitles(['Why fibre helps']);
    },
  );
});

describe('a recipe', () => {
  it('scales its ingredients with the servings', async () => {
    await renderCachedLibrary({ url: '/recipe/lentil_salad' });

    await pressControl('Decrease servings');

    expect(await screen.findByRole('checkbox', { name: 'Feta, 50 g' })).toBeOnTheScreen();
  });

  it('logs one serving, however many are cooked', async () => {
    const { listStoredRecords } = await renderCachedLibrary({ url: '/recipe/lentil_salad' });
    await pressControl('Increase servings');

    await pressControl('Log this meal');

    await waitFor(async () =>
      expect(await listStoredRecords('meal')).toMatchObject([
        { items: [{ name: 'Lentil salad', portionG: 400, calories: 507 }] },
      ]),
    );
  });

  it('keeps the screen awake until it is closed', async () => {
    const allowScreenSleep = jest.fn();
    await renderCachedLibrary({ services: { keepScreenAwake: () => allowScreenSleep } });
    await pressControl(/^Porridge/);
    await screen.findByText('Method');
    const releaseCountWhileOpen = allowScreenSleep.mock.calls.length;

    await pressControl('Back');

    await waitFor(() => expect(allowScreenSleep).toHaveBeenCalledTimes(1));
    expect(releaseCountWhileOpen).toBe(0);
  });

  it("says when it does not suit the profile's diet", async () => {
    await renderCachedLibrary({
      url: '/recipe/lentil_salad',
      profile: { dietPreferences: ['vegan'] },
    });

    expect(await screen.findByText("As written, this recipe isn't vegan.")).toBeOnTheScreen();
  });
});

describe('access to cached content', () => {
  it.each([
    ['/recipe/prawn_curry', { kind: 'premium' }, 'Method'],
    ['/recipe/prawn_curry', { status: 'expired' }, 'This recipe comes with Premium'],
    ['/recipe/prawn_curry', { kind: 'path' }, 'This recipe comes with Premium'],
    ['/recipe/prawn_curry?origin=plan', { kind: 'path' }, 'Method'],
    ['/recipe/prawn_curry?origin=plan', { status: 'expired' }, 'This recipe comes with Premium'],
    ['/lesson/fibre', { kind: 'path' }, 'Fibre comes from plants.'],
    ['/lesson/fibre', { kind: 'lifetime' }, 'Lessons come with Path'],
    ['/recipe/removed', { kind: 'premium' }, "This isn't available"],
  ] as const)('opens %s with %j on "%s"', async (url, entitlement, expectedText) => {
    await renderCachedLibrary({ url, entitlements: [buildEntitlement(entitlement)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('downloading', () => {
  function buildResponse(catalogue: Catalogue) {
    return { version: '2', catalogue };
  }

  it('says that the phone is offline when nothing is cached', async () => {
    await renderApp({ url: '/library' });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('retries after a server error', async () => {
    const respond = jest.fn((): unknown => createErrorResponse('not_found'));
    await renderApp({
      url: '/library',
      services: { fetch: createFakeFetch({ 'GET /v1/content': respond }) },
    });
    await screen.findByText("Couldn't download this");
    respond.mockImplementation(() => buildResponse(buildCatalogue()));

    await pressControl('Retry');

    await expectCardTitles(['Lentil salad']);
  });

  it('replaces the cache with newer content', async () => {
    const catalogue = buildCatalogue({ recipes: [buildRecipe({ title: 'New soup' })] });
    const fetch = createFakeFetch({ 'GET /v1/content': () => buildResponse(catalogue) });

    await renderCachedLibrary({ services: { fetch } });

    await expectCardTitles(['New soup']);
  });
});
