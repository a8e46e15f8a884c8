import { screen, waitFor } from '@testing-library/react-native';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { pressControl, renderApp, typeIntoField } from '../../../../../test/app/render-app';
import { buildEntitlement, buildLabResult } from '../../../../../test/factories';

// Today is 15 June 2026, so 16 May is the first locked date.

describe('the form', () => {
  it('stores a result exactly as it was typed', async () => {
    await renderApp({ url: '/labs' });

    await pressControl('Add a result');
    await pressControl('Total testosterone', 'radio');
    await typeIntoField('Result', '<0,5');
    await pressControl('nmol/L', 'radio');
    await pressControl('Save');

    expect(await screen.findByLabelText('Total testosterone, <0,5 nmol/L')).toBeOnTheScreen();
  });

  it('asks for a missing result beside its field', async () => {
    await renderApp({ url: '/lab-result' });

    await pressControl('Save');

    expect(await screen.findByText('Enter the result')).toBeOnTheScreen();
  });

  it.each([
    ['its only common unit', 'TSH', 'mIU/L'],
    ['the unit of its latest result', 'HbA1c', '%'],
    ['no unit when several are common', 'AMH', ''],
  ])('gives a chosen test %s', async (_rule, testName, expectedUnit) => {
    await renderApp({ url: '/labs', records: { labResult: [buildLabResult({ unit: '%' })] } });
    await screen.findByText('HbA1c');
    await pressControl('Add a result');
    await pressControl('LH', 'radio');

    await pressControl(testName, 'radio');

    await screen.findByRole('radio', { name: testName, checked: true });
    expect(screen.getByLabelText('Unit')).toHaveDisplayValue(expectedUnit);
  });

  it('keeps the date for the next result after "Save and add another"', async () => {
    const app = await renderApp({ url: '/lab-result?date=2026-06-10' });
    await pressControl('LH', 'radio');
    await typeIntoField('Result', '12');

    await pressControl('Save and add another');
    await screen.findByText('LH saved');
    await pressControl('FSH', 'radio');
    await typeIntoField('Result', '5');
    await pressControl('Save');

    await waitFor(async () =>
      expect(await app.listStoredRecords('labResult')).toMatchObject([
        { localDate: '2026-06-10' },
        { localDate: '2026-06-10' },
      ]),
    );
  });
});

describe('the 30-day lock', () => {
  const records = {
    labResult: [
      buildLabResult({ testName: 'TSH', localDate: '2026-05-17' }),
      buildLabResult({ testName: 'AMH', localDate: '2026-05-16' }),
    ],
  };

  it('shows a free user only the count of older results', async () => {
    await renderApp({ url: '/labs', records });

    await screen.findByText('TSH');

    expect(screen.getByText('1 older result')).toBeOnTheScreen();
    expect(screen.queryByText('AMH')).toBeNull();
  });

  it('lists an older result for a Premium member', async () => {
    await renderApp({ url: '/labs', records, entitlements: [buildEntitlement()] });

    expect(await screen.findByText('AMH')).toBeOnTheScreen();
  });

  it('does not open an older result from a link', async () => {
    const result = buildLabResult({ localDate: '2026-05-16' });

    await renderApp({ url: `/lab-result?recordId=${result.id}`, records: { labResult: [result] } });

    expect(await screen.findByText('This entry is over 30 days old')).toBeOnTheScreen();
  });

  it('says before the save that an older date will be locked', async () => {
    await renderApp({ url: '/lab-result' });

    await pressControl('Date of the test: Today');
    await pickDateOrTime('2026-05-16');

    expect(await screen.findByText(/^This is over 30 days ago/)).toBeOnTheScreen();
  });
});
