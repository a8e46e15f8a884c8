import { screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { launchApp, pressControl, renderApp } from '../../../../../test/app/render-app';
import { DEFAULT_TIME } from '../../../../../test/factories';
import {
  createFakeHealthStore,
  type FakeHealthData,
} from '../../../../../test/health/fake-health-store';
import { generateHealthData } from '../../../../../test/health/generate-health-data';

const WEIGHT_EVENT = {
  kind: 'weight',
  reading: { externalId: 'A', time: DEFAULT_TIME, value: 71.2, name: '' },
} as const;

async function connectHealth(data: Partial<FakeHealthData>) {
  const app = await renderApp({ services: { healthStore: createFakeHealthStore(data) } });
  await pressControl('Apple Health, Not connected');
  await pressControl('Connect');
  await screen.findByText(/^(Updated|No data found)/);
  return app;
}

it('shows 12,500 steps when the watch has 12,500 and the phone 12,200 for the same hours', async () => {
  await connectHealth({
    quantities: [
      { kind: 'steps', device: 'watch', time: DEFAULT_TIME, value: 12_500 },
      { kind: 'steps', device: 'phone', time: DEFAULT_TIME, value: 12_200 },
    ],
  });

  await pressControl('Back');

  expect(await screen.findByText('12,500')).toBeOnTheScreen();
});

it('imports the last 90 days on first connection', async () => {
  const app = await connectHealth({ quantities: generateHealthData(DEFAULT_TIME).quantities });

  const samples = await app.listStoredRecords('healthSample');

  expect(samples.filter((sample) => sample.kind === 'steps')).toHaveLength(90);
});

it('counts each imported kind, and names those with no data', async () => {
  await connectHealth({ events: [WEIGHT_EVENT] });

  expect(await screen.findByText('1 reading')).toBeOnTheScreen();
  expect(await screen.findAllByText('None found')).toHaveLength(4);
});

it('calls no kind empty while the import is running', async () => {
  const readSleepIntervals = () => new Promise<never>(noop);
  const healthStore = { ...createFakeHealthStore(), readSleepIntervals };
  await renderApp({ url: '/health-data', services: { healthStore } });

  await pressControl('Connect');

  await screen.findAllByText('Looking…');
  expect(screen.queryByText('None found')).toBeNull();
});

it('says so when the health store cannot be read', async () => {
  const readSleepIntervals = () => Promise.reject(new Error('The store is locked'));
  const healthStore = { ...createFakeHealthStore(), readSleepIntervals };
  await renderApp({ url: '/health-data', services: { healthStore } });

  await pressControl('Connect');

  expect(await screen.findByText("Couldn't read your health data")).toBeOnTheScreen();
});

it('says how to allow access when every read is empty', async () => {
  await connectHealth({});

  expect(screen.getByText(/^To allow access, open the Health app/)).toBeOnTheScreen();
});

it('stays "Not connected" after a refusal', async () => {
  const healthStore = { ...createFakeHealthStore(), requestAccess: () => Promise.resolve(false) };
  await renderApp({ url: '/health-data', services: { healthStore } });

  await pressControl('Connect');

  await screen.findByText(/You can allow access/);
  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

it('lists an imported weight once, with its source', async () => {
  await connectHealth({ events: [WEIGHT_EVENT] });

  await pressControl('Back');

  expect(await screen.findByText('12:00 · 71.2 kg · from Apple Health')).toBeOnTheScreen();
});

it('removes a weight that was deleted in the health store', async () => {
  const events: FakeHealthData['events'] = [WEIGHT_EVENT];
  const app = await connectHealth({ events });
  screen.unmount();

  events.push({ kind: 'weight', deletedExternalId: 'A' });
  launchApp(app.services);

  await waitFor(async () => expect(await app.listStoredRecords('healthSample')).toEqual([]));
});

it.each([
  ['Disconnect and keep it', 1],
  ['Disconnect and remove it', 0],
])('after "%s", holds %i samples', async (choice, expectedCount) => {
  const app = await connectHealth({ events: [WEIGHT_EVENT] });

  await pressControl('Disconnect');
  await pressControl(choice);

  await screen.findByRole('button', { name: 'Connect' });
  expect(await app.listStoredRecords('healthSample')).toHaveLength(expectedCount);
});
