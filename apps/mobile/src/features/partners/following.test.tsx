import type { Follow, SharedData } from '@pcos/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RefreshControl } from 'react-native';
import { createErrorResponse, createFakeFetch } from '../../../../../test/app/fake-fetch';
import { createFakeServices } from '../../../../../test/app/fake-services';
import {
  launchApp,
  pressControl,
  renderApp,
  typeIntoField,
} from '../../../../../test/app/render-app';
import { DEFAULT_TIME } from '../../../../../test/factories';
import { localValues } from '../../storage/schema';

const FOLLOW = { id: crypto.randomUUID(), ownerName: 'Sister' };
const VIEW_ROUTE = `GET /v1/follows/${FOLLOW.id}/view`;
const INVITE_URL = '/invite/ACDE2345';

/** A server on which any code gives FOLLOW. A test may replace its handlers while the app runs. */
function createServer(initialFollows: Follow[] = [], sharedData: SharedData = {}) {
  const follows = [...initialFollows];
  const session = { token: 'token', userId: crypto.randomUUID(), authProvider: 'google' };
  const redeemInvite = jest.fn(() => {
    follows.unshift(FOLLOW);
    return FOLLOW;
  });
  const handlers: Parameters<typeof createFakeFetch>[0] = {
    'POST /v1/auth/sessions': () => ({ session, profile: null }),
    'GET /v1/follows': () => ({ follows }),
    'POST /v1/follows': redeemInvite,
    [VIEW_ROUTE]: () => ({ ownerName: FOLLOW.ownerName, updatedAt: DEFAULT_TIME, sharedData }),
    [`DELETE /v1/follows/${FOLLOW.id}`]: () => void follows.shift(),
  };
  return { handlers, redeemInvite, services: { fetch: createFakeFetch(handlers) } };
}

function findOwnerHeading() {
  return screen.findByRole('heading', { name: 'Sister' });
}

describe('an invite link', () => {
  it('survives a restart and sign-in, and skips Onboarding', async () => {
    const server = createServer();
    const services = createFakeServices(server.services);
    launchApp(services, INVITE_URL);
    await screen.findByText('ACDE-2345');
    screen.unmount();
    launchApp(services);

    await pressControl('Continue with Google');
    await pressControl('Accept invite');

    expect(await findOwnerHeading()).toBeOnTheScreen();
    expect(server.redeemInvite).toHaveBeenCalledWith({ code: 'ACDE2345' });
  });

  it('is not redeemed when the user declines', async () => {
    const server = createServer();
    await renderApp({ url: INVITE_URL, services: server.services });

    await pressControl('Not now');

    expect(await screen.findByText("You're not following anyone")).toBeOnTheScreen();
    expect(server.redeemInvite).not.toHaveBeenCalled();
  });

  it('is offered again to a tracker who restarts before answering', async () => {
    const { services } = await renderApp({ url: INVITE_URL });
    await screen.findByRole('button', { name: 'Accept invite' });

    screen.unmount();
    launchApp(services);

    expect(await screen.findByRole('button', { name: 'Accept invite' })).toBeOnTheScreen();
  });

  it('opens over a running app, which Back returns to', async () => {
    await renderApp({ url: '/profile', services: createServer().services });
    await screen.findByRole('button', { name: 'I have an invite code' });

    act(() => router.navigate(INVITE_URL));
    await pressControl('Accept invite');
    await findOwnerHeading();
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Partner view/ })).toBeOnTheScreen();
  });
});

describe('a typed code', () => {
  it('leads from Onboarding to Partner view', async () => {
    await renderApp({ profile: null, services: createServer().services });
    await pressControl('I have an invite code');

    await typeIntoField('Invite code', 'acde-2345');
    await pressControl('Accept invite');

    expect(await findOwnerHeading()).toBeOnTheScreen();
  });

  it('shows why the server refused it', async () => {
    const { handlers, services } = createServer();
    handlers['POST /v1/follows'] = () => createErrorResponse('invalid_invite');
    await renderApp({ url: '/following/code', services });

    await typeIntoField('Invite code', 'ACDE2345');
    await pressControl('Accept invite');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code doesn't work/);
  });
});

describe('a partner without a profile', () => {
  it('lands in Partner view on a new phone', async () => {
    await renderApp({ profile: null, services: createServer([FOLLOW]).services });

    expect(await findOwnerHeading()).toBeOnTheScreen();
  });

  it('lands in Partner view on an offline launch', async () => {
    const { services } = await renderApp({
      profile: null,
      services: createServer([FOLLOW]).services,
    });
    await findOwnerHeading();

    screen.unmount();
    launchApp({ ...services, fetch: createFakeFetch() });

    expect(await screen.findByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });

  it('can start Onboarding', async () => {
    await renderApp({ profile: null, services: createServer([FOLLOW]).services });

    await pressControl('Track my own health');

    expect(await screen.findByRole('button', { name: 'Back to Partner view' })).toBeOnTheScreen();
  });
});

it('shows the chosen person to a user who follows two', async () => {
  const otherFollow = { id: crypto.randomUUID(), ownerName: 'Friend' };
  await renderApp({ url: '/following', services: createServer([otherFollow, FOLLOW]).services });

  await pressControl('Sister', 'radio');

  expect(await findOwnerHeading()).toBeOnTheScreen();
});

describe('Partner view', () => {
  async function renderView(sharedData: SharedData) {
    const server = createServer([FOLLOW], sharedData);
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
