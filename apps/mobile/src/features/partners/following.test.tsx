import type { SharedData } from '@pcos/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createErrorResponse, createFakeFetch } from '../../../../../test/app/fake-fetch';
import {
  createFakeFollowServer,
  FOLLOW,
  VIEW_ROUTE,
} from '../../../../../test/app/fake-follow-server';
import { launchApp, pressControl, renderApp } from '../../../../../test/app/render-app';
import { localValues } from '../../storage/schema';

function findOwnerHeading() {
  return screen.findByRole('heading', { name: FOLLOW.ownerName });
}

describe('a partner without a profile', () => {
  it('lands in Partner view on a new phone', async () => {
    await renderApp({ profile: null, services: createFakeFollowServer([FOLLOW]).services });

    expect(await findOwnerHeading()).toBeOnTheScreen();
  });

  it('lands in Partner view on an offline launch', async () => {
    const { services } = await renderApp({
      profile: null,
      services: createFakeFollowServer([FOLLOW]).services,
    });
    await findOwnerHeading();

    screen.unmount();
    launchApp({ ...services, fetch: createFakeFetch() });

    expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });

  it('can sign in again when the session has expired', async () => {
    const { handlers, services } = createFakeFollowServer([FOLLOW]);
    handlers[VIEW_ROUTE] = () => createErrorResponse('unauthorized');
    await renderApp({ profile: null, services });

    await pressControl('Sign in again');

    expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
  });

  it('can turn on the app lock', async () => {
    await renderApp({ profile: null, services: createFakeFollowServer([FOLLOW]).services });

    await pressControl('App lock', 'switch');

    expect(
      await screen.findByRole('switch', { name: 'App lock', checked: true }),
    ).toBeOnTheScreen();
  });

  it('can start Onboarding', async () => {
    await renderApp({ profile: null, services: createFakeFollowServer([FOLLOW]).services });

    await pressControl('Track my own health');

    expect(await screen.findByRole('button', { name: 'Back to Partner view' })).toBeOnTheScreen();
  });
});

it('shows the chosen person to a user who follows two', async () => {
  const otherFollow = { id: crypto.randomUUID(), ownerName: 'Friend' };
  await renderApp({
    url: '/following',
    services: createFakeFollowServer([otherFollow, FOLLOW]).services,
  });

  await pressControl('Sister', 'radio');

  expect(await findOwnerHeading()).toBeOnTheScreen();
});

describe('Partner view', () => {
  async function renderView(sharedData: SharedData) {
    const server = createFakeFollowServer([FOLLOW], sharedData);
    const app = await renderApp({ url: '/following', services: server.services });
    await findOwnerHeading();
    return { ...server, app };
  }

  it('gives tips for a shared phase', async () => {
    await renderView({ phase: 'luteal' });

    expect(screen.getByText('Make room for rest')).toBeOnTheScreen();
  });

  it('gives only general tips when the phase is not shared', async () => {
    await renderView({ symptoms: [] });

    expect(screen.getByText('Ask what would help')).toBeOnTheScreen();
    expect(screen.queryByText('What may help now')).toBeNull();
  });

  it('replaces the data with "Access ended" on a pull to refresh', async () => {
    const { handlers } = await renderView({ phase: 'luteal' });
    handlers[VIEW_ROUTE] = () => createErrorResponse('access_ended');

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByRole('heading', { name: 'Access ended' })).toBeOnTheScreen();
    expect(screen.queryByText('Likely luteal')).toBeNull();
  });

  it.each([
    ['2026-06-20', 'Most likely between 20 Jun and 30 Jun'],
    ['2026-06-01', 'Most likely by 30 Jun'],
  ])('describes a window from %s as "%s"', async (windowStartDate, expected) => {
    const nextPeriod = { startDate: '2026-06-25', windowStartDate, windowEndDate: '2026-06-30' };

    await renderView({ nextPeriod });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it.each([
    ['2026-06-16', 'Last started today'],
    ['2026-06-14', 'Last started yesterday'],
    ['2025-06-15', 'Last started 365 days ago'],
  ])('describes a period from %s as "%s"', async (startDate, expected) => {
    await renderView({ periodDates: [{ startDate, endDate: null }] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('warns before removing a follow whose access may resume', async () => {
    const { handlers } = await renderView({});
    handlers[VIEW_ROUTE] = () => createErrorResponse('access_ended');
    await pressControl('Refresh');

    await pressControl('Remove from list');

    expect(await screen.findByText(/If their sharing is only on hold/)).toBeOnTheScreen();
  });

  it("stores none of the owner's data", async () => {
    const { app } = await renderView({ phase: 'luteal' });

    const rows = await app.database.read((queryable) => queryable.select().from(localValues));

    expect(JSON.stringify(rows)).not.toMatch(/Sister|luteal/);
  });

  it('lets the partner leave', async () => {
    await renderView({});

    await pressControl('Stop following');
    await pressControl('Yes, stop following');

    expect(await screen.findByText("You're not following anyone")).toBeOnTheScreen();
  });
});
