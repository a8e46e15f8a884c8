import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../../../../../../test/app/render-app';
import { renderPlan } from '../../../../../../test/app/render-plan';
import { DEFAULT_TIME } from '../../../../../../test/factories';
import { buildPathTask } from '../../../../../../test/path-factories';

describe("the day's tasks", () => {
  it('are ticked from Today while offline', async () => {
    await renderPlan({}, { url: '/' });

    await pressControl('Lesson: Why fibre helps', 'checkbox');

    expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  });

  it('tick the lesson when it has been read', async () => {
    await renderPlan();
    await pressControl(/^Why fibre helps/);

    await pressControl('Done');

    expect(await screen.findByText('1 of 3 done')).toBeOnTheScreen();
  });

  it.each([
    { day: 'today', doneDates: [], expectedDate: '2026-06-15' },
    { day: 'a later day', doneDates: ['2026-06-15'], expectedDate: '2026-06-18' },
  ])('tick the workout of $day when its timer ends', async ({ doneDates, expectedDate }) => {
    let time = DEFAULT_TIME;
    const pathTask = doneDates.map((localDate) =>
      buildPathTask({ localDate, slot: 'workout', contentId: 'short_circuit' }),
    );
    const services = { clock: { getTime: () => time } };
    const options = { url: '/routine/short_circuit', services, records: { pathTask } };
    const { listStoredRecords } = await renderPlan({}, options);
    await pressControl('Start routine');
    await screen.findByRole('button', { name: 'Pause' });

    time += 300_000;
    await act(() => jest.advanceTimersByTimeAsync(250));

    await waitFor(async () =>
      expect(await listStoredRecords('pathTask')).toContainEqual(
        expect.objectContaining({ slot: 'workout', localDate: expectedDate, isDone: true }),
      ),
    );
  });

  it('offer to log a ticked workout as movement', async () => {
    const { listStoredRecords } = await renderPlan();
    await pressControl('Workout: Short circuit', 'checkbox');

    fireEvent.press(await screen.findByText('Log 4 min'));

    await waitFor(async () =>
      expect(await listStoredRecords('logEntry')).toMatchObject([
        { type: 'movement', name: 'Short circuit', durationMinutes: 4 },
      ]),
    );
  });

  it('log one movement for a double tap on that offer', async () => {
    const { listStoredRecords } = await renderPlan();
    await pressControl('Workout: Short circuit', 'checkbox');
    const offer = await screen.findByText('Log 4 min');

    fireEvent.press(offer);
    fireEvent.press(offer);
    await screen.findByText('Short circuit logged');

    expect(await listStoredRecords('logEntry')).toHaveLength(1);
  });

  it('can be unticked', async () => {
    await renderPlan({}, { records: { pathTask: [buildPathTask({ contentId: 'fibre' })] } });

    await pressControl('Lesson: Why fibre helps', 'checkbox');

    expect(await screen.findByText('0 of 3 done')).toBeOnTheScreen();
  });

  it("show an action's instruction", async () => {
    await renderPlan();

    await pressControl(/^Take ten slow breaths/);

    expect(await screen.findByText(/^Breathe out for longer/)).toBeOnTheScreen();
  });

  it('open the screen that an action is done on', async () => {
    await renderPlan();
    await pressControl(/^Take ten slow breaths/);

    await pressControl('Open Patterns');

    expect(await screen.findByRole('heading', { name: 'Patterns' })).toBeOnTheScreen();
  });

  it('take a workout that is swapped from Today', async () => {
    await renderPlan({}, { url: '/' });
    await pressControl('Swap workout');

    await pressControl(/^From the sofa/);

    expect(
      await screen.findByRole('checkbox', { name: 'Workout: From the sofa' }),
    ).toBeOnTheScreen();
  });
});
