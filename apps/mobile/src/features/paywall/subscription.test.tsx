import type { Entitlement } from '@pcos/core';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeServices } from '../../../../../test/app/fake-services';
import { launchApp, pressControl, renderApp } from '../../../../../test/app/render-app';
import { buildEntitlement } from '../../../../../test/factories';

// Today is 15 June 2026, and the app has no connection.

function buildEndingEntitlement(endDate: string, overrides: Partial<Entitlement>): Entitlement {
  return buildEntitlement({ expiresAt: Date.parse(`${endDate}T12:00:00Z`), ...overrides });
}

describe('Profile', () => {
  it.each<[Partial<Entitlement>, string | RegExp]>([
    [{ willRenew: false }, 'Ends on 15 June 2027'],
    [{ status: 'grace' }, /^Your payment didn't go through. Update it by 15 June 2027/],
    [{ status: 'expired' }, 'Ended on 15 June 2027. All your data is kept.'],
    [{ kind: 'lifetime', source: 'lifetime', expiresAt: null }, 'No end date'],
  ])('shows the last known %j', async (overrides, expectedText) => {
    await renderApp({ url: '/profile', entitlements: [buildEntitlement(overrides)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    { name: /^Manage/, role: 'button', url: 'https://apps.apple.com/account/subscriptions' },
    { name: 'Terms of use', role: 'link', url: 'https://example.com/terms' },
  ])('opens $url', async ({ name, role, url }) => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const services = { termsUrl: 'https://example.com/terms' };
    await renderApp({ url: '/profile', entitlements: [buildEntitlement()], services });

    await pressControl(name, role);

    expect(openUrl).toHaveBeenLastCalledWith(url);
  });
});

describe('Today', () => {
  it.each<[string, Partial<Entitlement>, string]>([
    [
      '2026-06-18',
      { status: 'trial' },
      'Your free trial ends on 18 June. Your subscription starts then.',
    ],
    [
      '2026-06-15',
      { status: 'trial', willRenew: false },
      "Your free trial ends on 15 June. It won't renew.",
    ],
    [
      '2026-06-30',
      { status: 'grace' },
      "Your payment didn't go through. Update it by 30 June to keep Premium.",
    ],
    [
      '2026-06-12',
      { status: 'expired' },
      'Premium ended on 12 June. Everything you logged is kept.',
    ],
  ])('announces an end on %s of %j', async (endDate, overrides, expectedText) => {
    await renderApp({ entitlements: [buildEndingEntitlement(endDate, overrides)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each<[string, Entitlement['status']]>([
    ['2026-06-19', 'trial'],
    ['2026-06-14', 'trial'],
    ['2026-06-16', 'active'],
    ['2026-06-11', 'expired'],
  ])('has no notice for an end on %s with status %s', async (endDate, status) => {
    await renderApp({ entitlements: [buildEndingEntitlement(endDate, { status })] });

    await screen.findByRole('button', { name: 'Profile' });

    expect(screen.queryByText(/trial|Premium/)).toBeNull();
  });
});

it('shows the privacy notice before sign-in', async () => {
  launchApp(createFakeServices());

  await pressControl('Privacy notice', 'link');

  expect(await screen.findByRole('heading', { name: 'What we store' })).toBeOnTheScreen();
});
