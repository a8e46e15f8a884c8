import { screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import {
  pressControl,
  renderApp,
  typeIntoField,
  type AppOptions,
} from '../../../../../test/app/render-app';
import {
  buildEntitlement,
  buildMeal,
  buildPause,
  buildPeriod,
  buildSymptomEntry,
  buildWeightEntry,
} from '../../../../../test/factories';
import type { PdfRequest } from '../../services/share-pdf';

const DEFAULT_SECTION_TITLES = [
  'Periods and cycles',
  'Symptoms',
  'Medicines and supplements',
  'Lab results',
];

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

    expect(await shareReport()).toMatch(/1 Apr 2026<\/td><td[^>]*>End not recorded/);
  });

  it('leaves a gap that spans a pause out of the range of cycle lengths', async () => {
    const period = ['2025-06-01', '2026-03-01', '2026-04-05', '2026-05-15'].map((startDate) =>
      buildPeriod({ startDate }),
    );
    const pause = [buildPause({ startDate: '2025-06-20', endDate: '2026-02-01' })];
    const shareReport = await renderReport({ records: { period, pause } });

    expect(await shareReport()).toContain('>35 to 40 days<');
  });

  it('counts the symptoms that do not fit on the first page', async () => {
    const logEntry = range(10).map((index) => buildSymptomEntry({ symptomKey: `custom:${index}` }));
    const shareReport = await renderReport({ records: { logEntry } });

    expect(await shareReport()).toContain('>3 more<');
  });

  it('says why it cannot be previewed without a section', async () => {
    await renderReport();

    for (const title of DEFAULT_SECTION_TITLES) await pressControl(title, 'checkbox');

    expect(await screen.findByText('Tick at least one thing to include')).toBeOnTheScreen();
  });

  it('names a custom symptom', async () => {
    const logEntry = [buildSymptomEntry({ symptomKey: 'custom:chin hair' })];
    const shareReport = await renderReport({ records: { logEntry } });

    expect(await shareReport()).toMatch(/chin hair<\/div><b[^>]*>1 day/);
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
