import { screen } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { queueWaterEntry } from '../../../../../test/app/queue-water-entry';
import { renderApp } from '../../../../../test/app/render-app';

const OFFLINE_MESSAGE = 'Offline. Your logs are safe on this phone.';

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
