import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, type AppOptions } from '../../../../../test/app/render-app';
import { renderPlan } from '../../../../../test/app/render-plan';
import { buildEntitlement, buildPause, buildSymptomEntry } from '../../../../../test/factories';

const WEIGHT_GOAL = { goal: 'weight', startValue: 80, targetValue: 74 } as const;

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

  it('invites a user on trial to set-up from Today', async () => {
    const entitlements = [buildEntitlement({ status: 'trial' })];
    await renderPlan({}, { url: '/', entitlements, records: { pathPlan: [] } });

    await pressControl(/^Build your Path/);

    expect(await screen.findByText('Has food or eating ever felt difficult?')).toBeOnTheScreen();
  });

  it('says that it is offline when the content was never downloaded', async () => {
    await renderApp({ url: '/path', entitlements: [buildEntitlement()] });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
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
  ])('of weight is hidden with %s', async (_reason, options) => {
    await renderPlan(WEIGHT_GOAL, options);

    await screen.findByText("This week's meals");

    expect([
      ...screen.queryAllByText(/weight|kg/i),
      ...screen.queryAllByLabelText(/weight|kg/i),
    ]).toEqual([]);
  });

  it("of energy asks for no second check-in on the plan's first day", async () => {
    await renderPlan({}, { records: { logEntry: [buildSymptomEntry()] } });

    await screen.findByText(/^Your own line starts after 3 days/);

    expect(screen.queryByRole('button', { name: 'Log how you feel' })).toBeNull();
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

  it('cannot be stopped once it is complete', async () => {
    await renderPlan({ startDate: '2026-03-23' }, { url: '/plan' });

    await screen.findByText('Start a new plan');

    expect(screen.queryByText('Stop this plan')).toBeNull();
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
