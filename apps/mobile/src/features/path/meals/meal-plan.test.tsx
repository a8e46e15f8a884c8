import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../../../../test/app/render-app';
import { renderPlan } from '../../../../../../test/app/render-plan';
import { buildMeal, buildMealItem } from '../../../../../../test/factories';

describe('planned meals', () => {
  it('show a swapped dinner', async () => {
    await renderPlan();
    await pressControl('Swap dinner');

    await pressControl(/^Feta dinner 8/);

    expect(await screen.findByRole('button', { name: /^Feta dinner 8, Dinner/ })).toBeOnTheScreen();
  });

  it('mark a favourite among their swaps', async () => {
    const favourite = [{ id: crypto.randomUUID(), contentId: 'dinner_8' }];
    await renderPlan({}, { records: { favourite } });

    await pressControl('Swap dinner');

    expect(await screen.findByRole('button', { name: /^Feta dinner 8, Favourite/ })).toBeVisible();
  });

  it('are logged in one tap', async () => {
    const { listStoredRecords } = await renderPlan();

    await pressControl('Log breakfast');

    await waitFor(async () =>
      expect(await listStoredRecords('meal')).toMatchObject([
        { localDate: '2026-06-15', items: [{ name: 'Feta breakfast 1', portionG: 400 }] },
      ]),
    );
  });

  it('are logged once for a double tap', async () => {
    const { listStoredRecords } = await renderPlan();
    const logButton = await screen.findByRole('button', { name: 'Log breakfast' });

    fireEvent.press(logButton);
    fireEvent.press(logButton);
    await screen.findByText('Logged');

    expect(await listStoredRecords('meal')).toHaveLength(1);
  });

  it('mark one of two equal snacks when one is logged', async () => {
    const meal = [buildMeal({ items: [buildMealItem({ name: 'Feta snack 1' })] })];

    await renderPlan({}, { records: { meal } });

    expect(await screen.findAllByText('Logged')).toHaveLength(1);
  });

  it('of another day cannot be logged as eaten now', async () => {
    await renderPlan();

    await pressControl(/^Tuesday/, 'radio');

    expect(screen.queryByRole('button', { name: 'Log dinner' })).toBeNull();
  });

  it('open their recipe at the servings that the plan needs', async () => {
    await renderPlan();

    await pressControl(/^Feta lunch 1/);

    expect(await screen.findByText('1 serving')).toBeOnTheScreen();
  });

  it('say so when a later diet leaves no recipe', async () => {
    await renderPlan({}, { profile: { dietPreferences: ['vegan'] } });

    await screen.findByText(/^We can't fill a whole week/);

    expect(screen.queryByText(/^Feta/)).toBeNull();
  });

  it('lead to meal logging where no recipe fits', async () => {
    await renderPlan({}, { profile: { dietPreferences: ['vegan'] } });

    await pressControl(/^Your own choice, Dinner/);

    expect(
      await screen.findByRole('button', { name: 'Take photo', disabled: false }),
    ).toBeOnTheScreen();
  });

  it('that chill overnight are announced on the day before', async () => {
    await renderPlan();

    await pressControl(/^Make ahead: Overnight feta/);

    expect(await screen.findByText('Chill overnight')).toBeOnTheScreen();
  });

  it('have a shopping list that can be ticked', async () => {
    await renderPlan();
    await pressControl('Shopping list');

    await pressControl('Feta, 1750 g', 'checkbox');

    expect(await screen.findByText('1 of 1 ticked')).toBeOnTheScreen();
  });
});
