import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { saveAndClose } from '../../../../../test/app/log-sheet-actions';
import { pressControl, typeIntoField, type AppOptions } from '../../../../../test/app/render-app';
import { renderAppWithContent } from '../../../../../test/app/render-app-with-content';
import { buildEntitlement, buildPause, buildWeightEntry } from '../../../../../test/factories';
import { buildPathCatalogue } from '../../../../../test/path-catalogue';
import { buildGeneratedPlan } from '../../../../../test/path-factories';

// Today is 15 June 2026.
const CATALOGUE = buildPathCatalogue();

function renderSetup(options: AppOptions = {}) {
  const entitlements = [buildEntitlement()];
  return renderAppWithContent(CATALOGUE, { url: '/plan/setup', entitlements, ...options });
}

async function advanceSteps(stepCount: number): Promise<void> {
  for (let index = 0; index < stepCount; index += 1) await pressControl('Continue');
}

async function enterBody(age: string, weight: string): Promise<void> {
  await advanceSteps(1);
  await pressControl('Weight', 'radio');
  await advanceSteps(1);
  await typeIntoField('Age', age);
  await typeIntoField('Height', '165');
  await typeIntoField('Current weight', weight);
}

describe('a weight goal', () => {
  it('is stored with a gentle target', async () => {
    const { listStoredRecords } = await renderSetup();
    await enterBody('30', '80,5');
    await advanceSteps(3);

    await pressControl('Start my Path');

    await waitFor(async () =>
      expect(await listStoredRecords('pathPlan')).toMatchObject([
        { goal: 'weight', startDate: '2026-06-15', startValue: 80.5, targetValue: 77.5 },
      ]),
    );
  });

  it.each([
    { weight: '78', expectedWeightsKg: [78, 80] },
    { weight: '80', expectedWeightsKg: [80] },
  ])('from $weight kg, after 80 kg, leaves $expectedWeightsKg logged', async (example) => {
    const logEntry = [buildWeightEntry({ localDate: '2026-06-01', weightKg: 80 })];
    const { listStoredRecords } = await renderSetup({ records: { logEntry } });
    await enterBody('30', example.weight);
    await advanceSteps(3);

    await pressControl('Start my Path');

    await screen.findByText(/^Week 1 of 12/);
    expect(await listStoredRecords('logEntry')).toMatchObject(
      example.expectedWeightsKg.map((weightKg) => ({ weightKg })),
    );
  });

  it('does not log the prefilled weight when a newer one is stored during set-up', async () => {
    const logEntry = [buildWeightEntry({ localDate: '2026-06-01', weightKg: 80 })];
    const { listStoredRecords } = await renderSetup({ records: { logEntry } });
    await enterBody('30', '80');
    act(() => router.push('/log?tab=weight'));
    await typeIntoField('Weight in kg', '79');
    await saveAndClose();
    await advanceSteps(3);

    await pressControl('Start my Path');

    await screen.findByText(/^Week 1 of 12/);
    expect(await listStoredRecords('logEntry')).toMatchObject([{ weightKg: 79 }, { weightKg: 80 }]);
  });

  it.each([
    ['17', '80', /under 18/],
    ['30', '50', /at this weight for your height/],
  ])('is refused at %s years and %s kg', async (age, weight, expectedMessage) => {
    await renderSetup();

    await enterBody(age, weight);

    await screen.findByText(expectedMessage);
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it.each<[string, string, AppOptions]>([
    ['a difficult relationship with food', 'Yes, now or in the past', {}],
    ['Hide weight', 'No', { profile: { hideWeight: true } }],
    [
      'a pregnancy',
      'No',
      { records: { pause: [buildPause({ reason: 'pregnancy', startDate: '2026-05-01' })] } },
    ],
  ])('is not offered with %s', async (_reason, answer, options) => {
    await renderSetup(options);
    await pressControl(answer, 'radio');

    await advanceSteps(1);

    await screen.findByRole('radio', { name: 'Energy' });
    expect(screen.queryByRole('radio', { name: 'Weight' })).toBeNull();
  });

  it("is not kept from the profile's goals after a yes to the food question", async () => {
    await renderSetup({ profile: { goals: ['weight'] } });
    await pressControl('Yes, now or in the past', 'radio');

    await advanceSteps(1);

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });
});

it('starts a symptom goal from a rating when there are no logs', async () => {
  await renderSetup({ profile: { goals: ['energy'] } });
  await advanceSteps(2);
  await pressControl('4 · Strong', 'radio');

  await advanceSteps(3);

  expect(await screen.findByText('Aim 2.8')).toBeOnTheScreen();
});

it('says when the foods to avoid leave too few recipes', async () => {
  await renderSetup();
  await advanceSteps(3);

  await pressControl('Milk', 'checkbox');

  expect(
    await screen.findByText(/No breakfast, lunch, dinner or snack recipe fits/),
  ).toBeOnTheScreen();
});

it('does not ask a vegetarian about meats', async () => {
  await renderSetup({ profile: { dietPreferences: ['vegetarian'] } });

  await advanceSteps(3);

  await screen.findByRole('checkbox', { name: 'Mushrooms' });
  expect(screen.queryByRole('checkbox', { name: 'Pork' })).toBeNull();
});

it('warns before it replaces a running plan', async () => {
  const plan = buildGeneratedPlan(CATALOGUE, { goal: 'fertility', startDate: '2026-05-01' });
  await renderSetup({ records: { pathPlan: [plan] } });

  await advanceSteps(4);

  expect(await screen.findByText(/^This replaces your current plan/)).toBeOnTheScreen();
});

it('replaces a running plan with one in its first week', async () => {
  const plan = buildGeneratedPlan(CATALOGUE, { goal: 'fertility', startDate: '2026-05-01' });
  await renderSetup({ records: { pathPlan: [plan] } });
  await advanceSteps(4);

  await pressControl('Start my Path');

  expect(await screen.findByText(/^Week 1 of 12/)).toBeOnTheScreen();
});
