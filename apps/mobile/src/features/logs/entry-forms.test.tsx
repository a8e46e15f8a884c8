import { screen, waitFor } from '@testing-library/react-native';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { renderLogSheet, saveAndClose } from '../../../../../test/app/log-sheet-actions';
import { pressControl, renderApp, typeIntoField } from '../../../../../test/app/render-app';
import {
  buildMovementEntry,
  buildNoSymptomsEntry,
  buildPeriod,
  buildSupplement,
  buildSymptomEntry,
  buildWaterEntry,
  buildWeightEntry,
} from '../../../../../test/factories';

describe('weight', () => {
  it('stores "70,5" as 70.5 kg', async () => {
    const app = await renderLogSheet('Weight');

    await typeIntoField('Weight in kg', '70,5');
    await saveAndClose();

    expect(await app.listStoredRecords('logEntry')).toMatchObject([{ weightKg: 70.5 }]);
  });

  it('accepts 400 lb and reads it back as typed', async () => {
    await renderLogSheet('Weight', { profile: { weightUnit: 'lb' } });

    await typeIntoField('Weight in lb', '400');
    await saveAndClose();

    expect(await screen.findByRole('button', { name: 'Weight, 12:00 · 400 lb' })).toBeOnTheScreen();
  });

  it('stores a backdated weight on the chosen date', async () => {
    const app = await renderLogSheet('Weight');

    await typeIntoField('Weight in kg', '70');
    await pressControl('Date: Today');
    await pickDateOrTime('2026-04-20');
    await saveAndClose();

    expect(await app.listStoredRecords('logEntry')).toMatchObject([{ localDate: '2026-04-20' }]);
  });

  it('shows a hidden weight in neither its row nor its editor', async () => {
    await renderApp({ profile: { hideWeight: true }, records: { logEntry: [buildWeightEntry()] } });

    await pressControl('Weight, 12:00 · Hidden');

    expect(await screen.findByLabelText('Weight in kg')).toHaveDisplayValue('');
  });

  it.each([{ hideWeight: true }, { weightUnit: 'lb' as const }])(
    'keeps the stored weight when only the note changes, with %o',
    async (profile) => {
      const app = await renderApp({ profile, records: { logEntry: [buildWeightEntry()] } });
      await pressControl(/^Weight, /);

      await pressControl('Add a note');
      await typeIntoField('Anything to remember?', 'At the clinic');
      await pressControl('Done');
      await saveAndClose();

      expect(await app.listStoredRecords('logEntry')).toMatchObject([
        { weightKg: 70.5, note: 'At the clinic' },
      ]);
    },
  );
});

describe('water', () => {
  it('adds 250 ml with each step', async () => {
    const app = await renderLogSheet('Water');

    await pressControl('250 ml more');
    await saveAndClose();

    expect(await app.listStoredRecords('logEntry')).toMatchObject([{ volumeMl: 500 }]);
  });

  it("counts the chosen date's other entries towards the limit", async () => {
    const logEntry = [buildWaterEntry({ localDate: '2026-06-14', volumeMl: 9900 })];
    await renderLogSheet('Water', { records: { logEntry } });

    await pressControl('Date: Today');
    await pickDateOrTime('2026-06-14');

    expect(await screen.findByText('You can log up to 10 litres of water a day')).toBeOnTheScreen();
  });

  it('does not count the edited entry towards the limit', async () => {
    const app = await renderApp({ records: { logEntry: [buildWaterEntry({ volumeMl: 9900 })] } });
    await pressControl(/^Water, 12:00/);

    await typeIntoField('Amount in ml', '990');
    await saveAndClose();

    expect(await app.listStoredRecords('logEntry')).toMatchObject([{ volumeMl: 990 }]);
  });
});

describe('symptoms', () => {
  it('stores several symptoms, each with its severity', async () => {
    await renderLogSheet('Symptom');

    await pressControl('Acne', 'checkbox');
    await pressControl('Cramps', 'checkbox');
    await pressControl('Cramps: 5, Severe', 'radio');
    await saveAndClose();

    expect(await screen.findByRole('button', { name: 'Acne, 12:00 · Moderate' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cramps, 12:00 · Severe' })).toBeOnTheScreen();
  });

  it('offers a custom symptom the next time', async () => {
    await renderLogSheet('Symptom');
    await pressControl('Add your own');
    await typeIntoField('Name of the symptom', 'chin hair');
    await pressControl('Add symptom');
    await saveAndClose();

    await pressControl('Log a symptom');

    expect(await screen.findByRole('checkbox', { name: 'chin hair' })).toBeOnTheScreen();
  });

  it('selects the built-in symptom when its name is added as a custom one', async () => {
    const app = await renderLogSheet('Symptom');

    await pressControl('Add your own');
    await typeIntoField('Name of the symptom', 'ACNE');
    await pressControl('Add symptom');
    await saveAndClose();

    expect(await app.listStoredRecords('logEntry')).toMatchObject([{ symptomKey: 'acne' }]);
  });

  it('replaces the "No symptoms" of the same date', async () => {
    const app = await renderLogSheet('Symptom', {
      records: { logEntry: [buildNoSymptomsEntry()] },
    });

    await pressControl('Acne', 'checkbox');
    await saveAndClose();

    expect(await app.listStoredRecords('logEntry')).toMatchObject([{ type: 'symptom' }]);
  });

  it('names the symptoms of the date instead of offering "No symptoms"', async () => {
    await renderLogSheet('Symptom', { records: { logEntry: [buildSymptomEntry()] } });

    await screen.findByText('Already logged: Fatigue');

    expect(screen.queryByRole('checkbox', { name: 'No symptoms today' })).toBeNull();
  });

  it('edits the severity of the same entry', async () => {
    const entry = buildSymptomEntry();
    const app = await renderApp({ records: { logEntry: [entry] } });
    await pressControl(/^Fatigue, /);

    await pressControl('Fatigue: 2, Mild', 'radio');
    await saveAndClose();

    expect(await app.listStoredRecords('logEntry')).toEqual([{ ...entry, severity: 2 }]);
  });

  it('leaves the cycle card unchanged after spotting on day 40', async () => {
    await renderApp({ records: { period: [buildPeriod({ startDate: '2026-05-07' })] } });
    const card = await screen.findByRole('button', { name: /^Cycle day 40\./ });
    const cardLabel = String(card.props.accessibilityLabel);

    await pressControl('Log a symptom');
    await pressControl('Spotting', 'checkbox');
    await saveAndClose();

    await screen.findByRole('button', { name: /^Spotting, / });
    expect(screen.getByRole('button', { name: cardLabel })).toBeOnTheScreen();
  });
});

describe('supplements', () => {
  it('adds a new medicine to the saved list and checks off its dose', async () => {
    await renderLogSheet('Supplement');

    await typeIntoField('Supplement or medicine', 'Metformin');
    await pressControl('Add to my list', 'switch');
    await pressControl('Midday', 'checkbox');
    await saveAndClose();

    expect(await screen.findByRole('checkbox', { name: 'Metformin, Midday' })).toBeChecked();
  });

  it('changes the times of a saved item', async () => {
    const app = await renderApp({
      url: '/supplements',
      records: { supplement: [buildSupplement()] },
    });
    await pressControl(/^Inositol/);

    await pressControl('Morning', 'checkbox');
    await saveAndClose();

    expect(await app.listStoredRecords('supplement')).toMatchObject([{ timesOfDay: ['evening'] }]);
  });
});

describe('movement', () => {
  it('stores a movement with its minutes', async () => {
    const app = await renderLogSheet('Movement');

    await pressControl('Yoga', 'radio');
    await typeIntoField('Minutes', '25');
    await saveAndClose();

    expect(await app.listStoredRecords('logEntry')).toMatchObject([
      { name: 'Yoga', durationMinutes: 25 },
    ]);
  });

  it('starts a repeated activity at its last duration', async () => {
    const entry = buildMovementEntry({ localDate: '2026-06-12', durationMinutes: 40 });
    await renderLogSheet('Movement', { records: { logEntry: [entry] } });

    await pressControl('Walking', 'radio');

    await waitFor(() => expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('40'));
  });
});
