import { screen, waitFor } from '@testing-library/react-native';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import {
  pressControl,
  renderApp,
  typeIntoField,
  type AppOptions,
} from '../../../../../test/app/render-app';
import * as factories from '../../../../../test/factories';
import type { PdfRequest } from '../../services/share-pdf';

const { buildEntitlement, buildMeal, buildPeriod, buildSymptomEntry, buildWeightEntry } = factories;

async function renderReport(options: AppOptions = {}) {
  const sharePdf = jest.fn<Promise<void>, [PdfRequest]>().mockResolvedValue();
  await renderApp({
    url: '/report',
    entitlements: [buildEntitlement()],
    services: { sharePdf },
    ...options,
  });

  return async function shareReport() {
    await pressControl('Preview');
    await pressControl('Share PDF');
    await waitFor(() => expect(sharePdf).toHaveBeenCalled());
    return sharePdf.mock.calls[0]?.[0].html;
  };
}

describe('the doctor report', () => {
  it('is locked for a free user', async () => {
    await renderReport({ entitlements: [] });

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  });

  it('refuses a range under 7 days', async () => {
    await renderReport();

    await pressControl(/^From:/);
    await pickDateOrTime('2026-06-10');

    expect(await screen.findByText('Choose between 7 and 365 days')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  it('reports no bleeding length for a period that was never ended', async () => {
    const period = ['2026-04-01', '2026-05-21'].map((startDate) => buildPeriod({ startDate }));
    const shareReport = await renderReport({ records: { period } });

    expect(await shareReport()).toMatch(/50 days<\/td><td[^>]*>End not recorded/);
  });

  it('names a custom symptom', async () => {
    const logEntry = [buildSymptomEntry({ symptomKey: 'custom:chin hair' })];
    const shareReport = await renderReport({ records: { logEntry } });

    expect(await shareReport()).toContain('chin hair on 1 day');
  });

  it("keeps the user's text as text", async () => {
    const shareReport = await renderReport();

    await typeIntoField(/^One question a line/, '<img src=x> & more');

    expect(await shareReport()).toContain('&lt;img src=x&gt; &amp; more');
  });

  it('leaves out weight unless it is ticked', async () => {
    const shareReport = await renderReport({ records: { logEntry: [buildWeightEntry()] } });

    expect(await shareReport()).not.toContain('70.5');
  });

  it('leaves out calories when they are hidden', async () => {
    const shareReport = await renderReport({
      profile: { hideCalories: true },
      records: { meal: [buildMeal()] },
    });

    await pressControl('Meals', 'checkbox');

    expect(await shareReport()).not.toContain('kcal');
  });
});

describe('lab results', () => {
  it('stores a result exactly as it was typed', async () => {
    await renderApp({ url: '/labs' });

    await pressControl('Add a result');
    await pressControl('Total testosterone', 'radio');
    await typeIntoField('Result', '<0,5');
    await pressControl('nmol/L', 'radio');
    await pressControl('Save');

    expect(
      await screen.findByRole('button', { name: 'Total testosterone, <0,5 nmol/L' }),
    ).toBeOnTheScreen();
  });

  it('asks for a missing result beside its field', async () => {
    await renderApp({ url: '/lab-result' });

    await pressControl('Save');

    expect(await screen.findByText('Enter the result')).toBeOnTheScreen();
  });
});
