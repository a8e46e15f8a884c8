import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pickDateOrTime } from '../../../../../test/app/fake-date-time-picker';
import { renderLogSheet, waitUntilClosed } from '../../../../../test/app/log-sheet-actions';
import { pressControl, renderApp, typeIntoField } from '../../../../../test/app/render-app';
import { buildSymptomEntry } from '../../../../../test/factories';
import { createMemoryDatabaseFiles } from '../../../../../test/storage/memory-database-files';
import type { DatabaseFiles } from '../../services/sqlite';

/** After `blockQueries`, no further query settles. */
function createBlockableDatabaseFiles() {
  const files = createMemoryDatabaseFiles();
  let isBlocked = false;
  const databaseFiles: DatabaseFiles = {
    ...files,
    async open(userId) {
      const { query, close } = await files.open(userId);
      return {
        close,
        query: (sql, values) => (isBlocked ? new Promise(noop) : query(sql, values)),
      };
    },
  };
  return { databaseFiles, blockQueries: () => (isBlocked = true) };
}

async function dragSheetDown(translationY: number) {
  await screen.findByRole('button', { name: 'Save', disabled: true });
  const events = [{}, { translationY, velocityY: 0 }];
  act(() => fireGestureHandler(getByGestureTestId('drag-to-close'), events));
}

it('enables Save for a valid value while the database is busy', async () => {
  const { databaseFiles, blockQueries } = createBlockableDatabaseFiles();
  await renderLogSheet('Weight', { services: { databaseFiles } });
  await screen.findByRole('button', { name: 'Save', disabled: true });
  blockQueries();

  await typeIntoField('Weight in kg', '70');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
});

it("enables Save for a value that is typed while the day's entries load", async () => {
  await renderApp({ url: '/labs' });
  await screen.findByRole('button', { name: 'Add a result' });
  act(() => router.push('/log?tab=weight'));

  await typeIntoField('Weight in kg', '70');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled());
});

it('says before the save that an older date will be locked', async () => {
  await renderLogSheet('Water');

  await pressControl('Date: Today');
  await pickDateOrTime('2026-05-16');
  // Loads the entries of that date, which validates the form again.
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.getByText(/^This is over 30 days ago/)).toBeOnTheScreen();
});

it('closes after a long drag down', async () => {
  await renderLogSheet('Movement');

  await dragSheetDown(150);

  expect(screen.queryByText('How did you move?')).toBeNull();
});

it('stays open after a short drag down', async () => {
  await renderLogSheet('Movement');

  await dragSheetDown(40);

  expect(screen.getByText('How did you move?')).toBeOnTheScreen();
});

it('disables Save for a time in the future', async () => {
  await renderLogSheet('Water');

  await pressControl('Time: 12:00');
  await pickDateOrTime('12:01');

  await screen.findByText("Choose a time that isn't in the future");
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('stores one entry for a double tap on Save', async () => {
  const app = await renderLogSheet('Water');
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await waitUntilClosed();

  expect(await app.listStoredRecords('logEntry')).toHaveLength(1);
});

it.each([
  ['Water', 'tab'],
  ['Cancel', 'button'],
])('asks before %s discards typed text', async (name, role) => {
  await renderLogSheet('Weight');
  await typeIntoField('Weight in kg', '70');

  await pressControl(name, role);
  await pressControl('Keep editing');

  expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('70');
});

it('restores a deleted entry with Undo', async () => {
  const entry = buildSymptomEntry();
  const app = await renderApp({ records: { logEntry: [entry] } });
  await pressControl(/^Fatigue, /);
  await pressControl('Delete');
  await screen.findByText('Nothing logged yet');

  fireEvent.press(await screen.findByText('Undo'));

  await screen.findByRole('button', { name: /^Fatigue, / });
  expect(await app.listStoredRecords('logEntry')).toEqual([entry]);
});
