import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../../../test/app/render-app';
import { createFakeServices } from '../../../../../test/app/fake-services';
import { buildMeal, buildPeriod, buildProfile } from '../../../../../test/factories';
import { createMemoryDataFiles } from '../../../../../test/storage/memory-data-files';
import type { RecordSeed } from '../../../../../test/record-seed';

async function chooseFile(content: string, records?: RecordSeed) {
  const services = { dataFiles: createMemoryDataFiles(content) };
  const app = await renderApp({ url: '/import', services, records });
  await pressControl('Choose a file');
  return app;
}

it('previews what is added, merged and skipped without saving it', async () => {
  const period = [buildPeriod({ startDate: '2026-05-02' })];
  const csv = 'start,end\n2026-03-01,2026-03-05\n2026-05-01,2026-05-06\nsoon,';

  const { listStoredRecords } = await chooseFile(csv, { period });

  expect(await screen.findByLabelText('To add: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('To merge: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('To skip: 1')).toBeOnTheScreen();
  expect(await listStoredRecords('period')).toEqual(period);
});

it('imports in the date order that the user chooses', async () => {
  const { listStoredRecords } = await chooseFile('start\n03/01/2026');

  await pressControl('3 January 2026', 'radio');
  await pressControl('Continue');
  await pressControl('Import 1 period');

  await screen.findByText('1 period imported');
  expect(await listStoredRecords('period')).toMatchObject([{ startDate: '2026-01-03' }]);
});

it('names the cause when a file cannot be read', async () => {
  await chooseFile('');

  expect(await screen.findByText('This file is empty. Nothing was changed.')).toBeOnTheScreen();
});

it("replaces the profile with the export's when the user asks", async () => {
  const profile = buildProfile({ cycleLengthDays: 60 });
  const header = { format: 'pcos-health-tracker', version: 1, exportedAt: 0 };
  const app = await chooseFile(JSON.stringify({ ...header, records: { profile: [profile] } }));

  await pressControl("Use the export's settings", 'switch');
  await pressControl('Import 1 entry');

  await screen.findByText('1 entry imported');
  expect(await app.listStoredRecords('profile')).toEqual([{ ...profile, id: app.userId }]);
});

it('imports bleeding days from Apple Health', async () => {
  const readMenstrualFlow = () =>
    Promise.resolve(['2026-05-01', '2026-05-02'].map((date) => ({ date, flow: null })));
  const healthStore = { ...createFakeServices().healthStore, readMenstrualFlow };
  const { listStoredRecords } = await renderApp({ url: '/import', services: { healthStore } });

  await pressControl('Use periods from Apple Health');
  await pressControl('Import 1 period');

  await screen.findByText('1 period imported');
  expect(await listStoredRecords('period')).toMatchObject([{ endDate: '2026-05-02' }]);
});

it('offers a partial export when offline, and says what it lacks', async () => {
  const dataFiles = createMemoryDataFiles();
  const records = { meal: [buildMeal({ hasPhoto: true })] };
  await renderApp({ url: '/export', services: { dataFiles }, records });

  await pressControl('Export my data');
  await pressControl("Export what's on this phone");

  expect(await screen.findByText(/1 photo wasn't available/)).toBeOnTheScreen();
  expect(dataFiles.sharedZips).toHaveLength(1);
});
