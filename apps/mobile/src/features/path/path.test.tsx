import type { PathPlan } from '@pcos/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, type AppOptions } from '../../../../../test/app/render-app';
import { renderAppWithContent } from '../../../../../test/app/render-app-with-content';
import { buildEntitlement, buildPause, DEFAULT_TIME } from '../../../../../test/factories';
import { buildPathCatalogue } from '../../../../../test/path-catalogue';
import { buildGeneratedPlan, buildPathTask } from '../../../../../test/path-factories';

// Today is Monday 15 June 2026, the first day of a built plan.
const CATALOGUE = buildPathCatalogue();
const WEIGHT_GOAL = { goal: 'weight', startValue: 80, targetValue: 74 } as const;

function renderPlan(planOverrides: Partial<PathPlan> = {}, options: AppOptions = {}) {
  return renderAppWithContent(CATALOGUE, {
    url: '/path',
    entitlements: [buildEntitlement()],
    ...options,
    records: { pathPlan: [buildGeneratedPlan(CATALOGUE, planOverrides)], ...options.records },
  });
}

describe('access', () => {
  it('leads a legacy member to the Paywall', async () => {
    await renderApp({ url: '/path', entitlements: [buildEntitlement({ source: 'legacy' })] });

    await pressControl('Unlock Path');

    expect(await screen.findByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  it('says that the plan is kept after expiry', async () => {
    await renderPlan({}, { entitlements: [buildEntitlement({ status: 'expired' })] });

    expect(await screen.findByText('Your plan is saved')).toBeOnTheScreen();
  });

  it('sends a link to the shopping list to the locked tab', async () => {
    await renderPlan({}, { url: '/plan/shopping', entitlements: [] });

    expect(await screen.findByRole('button', { name: 'Unlock Path' })).toBeOnTheScreen();
  });

  it('says that it is offline when the content was never downloaded', async () => {
    await renderApp({ url: '/path', entitlements: [buildEntitlement()] });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe("the day's tasks", () => {
  it('are ticked from Today while offline', async () => {
    await renderPlan({}, { url: '/' });

    await pressControl('Lesson: Why fibre helps', 'checkbox');

    expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  });

  it('tick the lesson when it has been read', async () => {
    await renderPlan();
    await pressControl(/^Why fibre helps/);

    await pressControl('Done');

    expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  });

  it('tick the workout when its timer ends', async () => {
    let time = DEFAULT_TIME;
    const options = { url: '/routine/short_circuit', services: { clock: { getTime: () => time } } };
    const { listStoredRecords } = await renderPlan({}, options);
    await pressControl('Start routine');
    await screen.findByRole('button', { name: 'Pause' });

    time += 300_000;
    await act(() => jest.advanceTimersByTimeAsync(250));

    await waitFor(async () =>
      expect(await listStoredRecords('pathTask')).toMatchObject([
        { slot: 'workout', localDate: '2026-06-15', isDone: true },
      ]),
    );
  });

  it('can be unticked', async () => {
    await renderPlan({}, { records: { pathTask: [buildPathTask({ contentId: 'fibre' })] } });

    await pressControl('Lesson: Why fibre helps', 'checkbox');

    expect(await screen.findByText('0 of 3 done')).toBeOnTheScreen();
  });

  it("show an action's instruction", async () => {
    await renderPlan();

    await pressControl(/^Take ten slow breaths/);

    expect(await screen.findByText(/^Breathe out for longer/)).toBeOnTheScreen();
  });

  it('take a swapped workout', async () => {
    await renderPlan();
    await pressControl("Swap today's workout");

    await pressControl(/^From the sofa/);

    expect(
      await screen.findByRole('checkbox', { name: 'Workout: From the sofa' }),
    ).toBeOnTheScreen();
  });
});

describe('meals', () => {
  it('show a swapped dinner', async () => {
    await renderPlan();
    await pressControl('Swap dinner');

    await pressControl(/^Feta dinner 8/);

    expect(await screen.findByRole('button', { name: /^Feta dinner 8, Dinner/ })).toBeOnTheScreen();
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

  it('have a shopping list that can be ticked', async () => {
    await renderPlan();
    await pressControl('Shopping list');

    await pressControl('Feta, 1750 g', 'checkbox');

    expect(await screen.findByText('1 of 1 ticked')).toBeOnTheScreen();
  });
});

describe('the goal', () => {
  it("is shown in the user's unit", async () => {
    await renderPlan(WEIGHT_GOAL, { profile: { weightUnit: 'lb' } });

    expect(await screen.findByText('Aim 163.1 lb')).toBeOnTheScreen();
  });

  it.each<[string, AppOptions]>([
    ['Hide weight', { profile: { hideWeight: true } }],
    [
      'breastfeeding',
      { records: { pause: [buildPause({ reason: 'breastfeeding', startDate: '2026-06-15' })] } },
    ],
  ])('of weight is out of sight with %s', async (_reason, options) => {
    await renderPlan(WEIGHT_GOAL, options);

    await screen.findByText("This week's meals");

    expect([
      ...screen.queryAllByText(/weight|kg/i),
      ...screen.queryAllByLabelText(/weight|kg/i),
    ]).toEqual([]);
  });

  it('of cycle length promises nothing', async () => {
    await renderPlan({ goal: 'fertility', startValue: 50, targetValue: 44 });

    expect(await screen.findByText(/No plan can promise a cycle length/)).toBeOnTheScreen();
  });
});

describe('the plan', () => {
  it('is complete after its last day', async () => {
    await renderPlan({ startDate: '2026-03-23' });

    expect(await screen.findByText("That's your 12 weeks")).toBeOnTheScreen();
  });

  it('can be stopped', async () => {
    await renderPlan();
    await pressControl('Your plan');

    await pressControl(/^Stop this plan/);

    expect(await screen.findByRole('button', { name: 'Set up my Path' })).toBeOnTheScreen();
  });

  it('keeps its start date when its preferences change', async () => {
    const { listStoredRecords } = await renderPlan(
      { startDate: '2026-06-01' },
      { url: '/plan/adjust' },
    );
    await pressControl('15 minutes a day', 'radio');

    await pressControl('Update my plan');

    await waitFor(async () =>
      expect(await listStoredRecords('pathPlan')).toMatchObject([
        { startDate: '2026-06-01', preferences: { dailyMinutes: 15 } },
      ]),
    );
  });
});
