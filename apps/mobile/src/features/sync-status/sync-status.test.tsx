import { screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { createFakeServices } from '../../../../../test/app/fake-services';
import { renderApp } from '../../../../../test/app/render-app';
import { buildWaterEntry } from '../../../../../test/factories';
import type { LocalDatabase } from '../../storage/local-database';
import { enqueueWrites } from '../../sync/outbox';
import { createSave } from '../../sync/record-write';

const OFFLINE_MESSAGE = 'Offline. Your logs are safe on this phone.';

function queueWaterEntry(database: LocalDatabase) {
  const write = createSave('logEntry', buildWaterEntry());
  return database.write((transaction) => enqueueWrites(transaction, [write], createFakeServices()));
}

// The toast store is global, so a toast would outlive its test.
beforeEach(() => void toast.dismiss());

it('shows an offline toast while an entry waits to sync', async () => {
  await renderApp({ url: '/export', prepareDatabase: queueWaterEntry });

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

it("shows only Today's banner when offline with nothing to sync", async () => {
  await renderApp();

  await screen.findByRole('button', { name: 'Profile' });

  expect(await screen.findAllByText(OFFLINE_MESSAGE)).toHaveLength(1);
});
