import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createErrorResponse } from '../../../../../test/app/fake-fetch';
import { createFakeFollowServer, FOLLOW } from '../../../../../test/app/fake-follow-server';
import { createFakeServices } from '../../../../../test/app/fake-services';
import {
  launchApp,
  pressControl,
  renderApp,
  typeIntoField,
} from '../../../../../test/app/render-app';

const INVITE_URL = '/invite/ACDE2345';

function findOwnerHeading() {
  return screen.findByRole('heading', { name: FOLLOW.ownerName });
}

describe('an invite link', () => {
  it('survives a restart and sign-in, and skips Onboarding', async () => {
    const server = createFakeFollowServer();
    const services = createFakeServices(server.services);
    launchApp(services, INVITE_URL);
    await screen.findByText("You've been invited");
    screen.unmount();
    launchApp(services);

    await pressControl('Continue with Google');
    await pressControl('Accept invite');

    expect(await findOwnerHeading()).toBeOnTheScreen();
    expect(server.redeemInvite).toHaveBeenCalledWith({ code: 'ACDE2345' });
  });

  it('returns a tracker who declines to Today, unredeemed', async () => {
    const server = createFakeFollowServer();
    await renderApp({ url: INVITE_URL, services: server.services });

    await pressControl('Not now');

    expect(await screen.findByRole('button', { name: 'Profile' })).toBeOnTheScreen();
    expect(server.redeemInvite).not.toHaveBeenCalled();
  });

  it('offers sign-in on its own screen', async () => {
    launchApp(createFakeServices(createFakeFollowServer().services), INVITE_URL);

    await pressControl('Continue with Google');

    expect(await screen.findByRole('button', { name: 'Accept invite' })).toBeOnTheScreen();
  });

  it('continues after a sign-in by email', async () => {
    launchApp(createFakeServices(createFakeFollowServer().services), INVITE_URL);
    await pressControl('Continue with email');
    await typeIntoField('Email', 'name@example.com');
    await pressControl('Send code');

    await typeIntoField('6-digit code', '123456');

    expect(await screen.findByRole('button', { name: 'Accept invite' })).toBeOnTheScreen();
  });

  it.each([
    ['invalid_invite', 'This invite no longer works'],
    ['own_invite', "That's your own invite"],
  ] as const)('replaces the prompt with the reason for %s', async (errorCode, title) => {
    const { handlers, services } = createFakeFollowServer();
    handlers['POST /v1/follows'] = () => createErrorResponse(errorCode);
    await renderApp({ url: INVITE_URL, services });

    await pressControl('Accept invite');

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept invite' })).toBeNull();
  });

  it('can be accepted again after a network failure', async () => {
    await renderApp({ url: INVITE_URL });

    await pressControl('Accept invite');

    expect(await screen.findByRole('alert')).toHaveTextContent(/You're offline/);
    expect(screen.getByRole('button', { name: 'Accept invite' })).toBeEnabled();
  });

  it('is offered again to a tracker who restarts before answering', async () => {
    const { services } = await renderApp({ url: INVITE_URL });
    await screen.findByRole('button', { name: 'Accept invite' });

    screen.unmount();
    launchApp(services);

    expect(await screen.findByRole('button', { name: 'Accept invite' })).toBeOnTheScreen();
  });

  it('opens over a running app, which Back returns to', async () => {
    await renderApp({ url: '/profile', services: createFakeFollowServer().services });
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
    await renderApp({ profile: null, services: createFakeFollowServer().services });
    await pressControl('I have an invite code');

    await typeIntoField('Invite code', 'acde-2345');
    await pressControl('Accept invite');

    expect(await findOwnerHeading()).toBeOnTheScreen();
  });

  it('is taken from a pasted invite message', async () => {
    await renderApp({ url: '/following/code' });

    await typeIntoField(
      'Invite code',
      `Open https://api.example.com${INVITE_URL} or enter the code`,
    );

    expect(await screen.findByDisplayValue('ACDE-2345')).toBeOnTheScreen();
  });

  it('shows why the server refused it', async () => {
    const { handlers, services } = createFakeFollowServer();
    handlers['POST /v1/follows'] = () => createErrorResponse('invalid_invite');
    await renderApp({ url: '/following/code', services });

    await typeIntoField('Invite code', 'ACDE2345');
    await pressControl('Accept invite');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code doesn't work/);
  });
});
