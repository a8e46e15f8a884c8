import { act, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../../../../test/app/render-app';
import { renderAppWithContent } from '../../../../../../test/app/render-app-with-content';
import { buildCatalogue } from '../../../../../../test/content-factories';
import { DEFAULT_TIME } from '../../../../../../test/factories';

async function startRoutine() {
  let time = DEFAULT_TIME;
  const allowScreenSleep = jest.fn();
  const services = { clock: { getTime: () => time }, keepScreenAwake: () => allowScreenSleep };
  const app = await renderAppWithContent(buildCatalogue(), {
    url: '/library',
    services,
  });
  await pressControl('Routines', 'radio');
  await pressControl(/^Short circuit/);
  await pressControl('Start routine');
  await screen.findByRole('button', { name: 'Pause' });

  /** Moves the clock and lets a single tick run, as after a suspension of the app. */
  async function advanceClock(seconds: number): Promise<void> {
    time += seconds * 1000;
    await act(() => jest.advanceTimersByTimeAsync(250));
  }

  const expectMovements = (expectedEntries: object[]) =>
    waitFor(async () =>
      expect(await app.listStoredRecords('logEntry')).toMatchObject(expectedEntries),
    );
  return { advanceClock, allowScreenSleep, expectMovements };
}

it('follows the clock into a later step', async () => {
  const { advanceClock } = await startRoutine();

  await advanceClock(140);

  expect(screen.getByLabelText('0:45 left. Round 2 of 2')).toBeOnTheScreen();
});

it('lets the screen sleep only once it is paused', async () => {
  const { allowScreenSleep } = await startRoutine();
  expect(allowScreenSleep).not.toHaveBeenCalled();

  await pressControl('Pause');

  expect(allowScreenSleep).toHaveBeenCalledTimes(1);
});

it('logs the movement when it ends', async () => {
  const { advanceClock, expectMovements } = await startRoutine();

  await advanceClock(3600);

  await expectMovements([{ type: 'movement', name: 'Short circuit', durationMinutes: 4 }]);
});

it('returns past the routine to the screen that opened it', async () => {
  const { advanceClock } = await startRoutine();
  await advanceClock(3600);

  await pressControl('Done');

  expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

it('logs the minutes done when the user stops early', async () => {
  const { advanceClock, expectMovements } = await startRoutine();
  await advanceClock(125);

  await pressControl('Close');
  await pressControl('Finish and log 2 minutes');

  await expectMovements([{ durationMinutes: 2 }]);
});

it('logs nothing when every step is skipped', async () => {
  const { expectMovements } = await startRoutine();

  for (const label of ['Next step', 'Next step', 'Next step', 'Finish']) await pressControl(label);

  await screen.findByText("That's the whole routine");
  await expectMovements([]);
});
