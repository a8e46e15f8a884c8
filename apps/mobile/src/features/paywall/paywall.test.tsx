import { act, screen, waitFor } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { listFakeProducts } from '../../../../../dev/server/fake-store/products';
import { createFakeBilling } from '../../../../../test/app/fake-billing';
import { createErrorResponse, createFakeFetch } from '../../../../../test/app/fake-fetch';
import { createPurchaseFetch } from '../../../../../test/app/fake-purchase-server';
import { pressControl, renderApp } from '../../../../../test/app/render-app';
import { buildEntitlement } from '../../../../../test/factories';
import type { Services } from '../../services/services';

const BUY_ANNUAL = 'Continue with £39.99 a year';
const TRIAL_STATUS = 'Free trial until 15 June 2027, then renews';
const ACTIVE_STATUS = 'Renews on 15 June 2027';

function renderProfile(services: Partial<Services> = {}) {
  return renderApp({ url: '/profile', services: { fetch: createPurchaseFetch(), ...services } });
}

async function openFromProfile(services?: Partial<Services>) {
  await renderProfile(services);
  await pressControl(/^See Premium/);
}

function findOption(name: string) {
  return screen.findByRole('radio', { name });
}

describe('offer', () => {
  it('shows the trial on annual only', async () => {
    await openFromProfile();

    expect(await findOption('Annual, £39.99 a year, 14 days free')).toBeChecked();
    expect(await findOption('Weekly, £3.99 a week')).not.toBeChecked();
    expect(screen.getByText(/free until 29 June, then £39.99 a year. Renews/)).toBeOnTheScreen();
  });

  it.each([
    { name: 'account', services: { fetch: createPurchaseFetch({ isTrialEligible: false }) } },
    {
      name: 'store customer',
      services: {
        billing: createFakeBilling({ getProducts: () => Promise.resolve(listFakeProducts(false)) }),
      },
    },
  ])('shows no trial when the $name has had one', async ({ services }) => {
    await openFromProfile(services);

    expect(await findOption('Annual, £39.99 a year')).toBeOnTheScreen();
    expect(screen.queryByText(/free/i)).toBeNull();
  });

  it('loads the prices on a retry after the store was unreachable', async () => {
    const billing = createFakeBilling();
    jest.spyOn(billing, 'getProducts').mockRejectedValueOnce(new Error('Offline'));
    await openFromProfile({ billing });

    await pressControl('Retry');

    expect(await findOption('Weekly, £3.99 a week')).toBeOnTheScreen();
  });

  it('says where to buy on a phone without the App Store', async () => {
    await openFromProfile({ billing: null });

    expect(await screen.findByText('Premium is sold on iPhone only')).toBeOnTheScreen();
  });

  it.each([
    { entitlement: buildEntitlement(), heading: 'You already have this' },
    {
      entitlement: buildEntitlement({ kind: 'lifetime', source: 'lifetime' }),
      heading: 'A plan that fits your life',
    },
  ])('for Path is headed "$heading" with $entitlement.kind', async ({ entitlement, heading }) => {
    await renderApp({ url: '/paywall?placement=open_path', entitlements: [entitlement] });

    expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('returns to the previous screen with the trial', async () => {
    await openFromProfile();

    await pressControl(BUY_ANNUAL);

    expect(await screen.findByText(TRIAL_STATUS)).toBeOnTheScreen();
  });

  it("passes the server's trial override to the store", async () => {
    await openFromProfile({ fetch: createPurchaseFetch({ isTrialEligible: false }) });

    await pressControl(BUY_ANNUAL);

    expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
  });

  it('buys Partner Pass alone', async () => {
    await openFromProfile();

    await pressControl('Only want Partner Pass?');
    await pressControl('Continue with £9.99 a year');

    expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^See Premium/ })).toBeOnTheScreen();
  });

  it('stays open when the user cancels', async () => {
    const purchaseProduct = () => Promise.resolve({ status: 'cancelled' } as const);
    await openFromProfile({ billing: createFakeBilling({ purchaseProduct }) });

    await pressControl(BUY_ANNUAL);

    expect(await screen.findByText(/^Cancelled/)).toBeOnTheScreen();
  });

  it('completes when a pending purchase is approved', async () => {
    const purchaseProduct = () => Promise.resolve({ status: 'pending' } as const);
    const billing = createFakeBilling({ purchaseProduct });
    await openFromProfile({ billing });
    await pressControl(BUY_ANNUAL);
    await screen.findByText(/^Waiting for approval/);

    act(() => void billing.addTransaction('trial:annual'));

    expect(await screen.findByText(TRIAL_STATUS)).toBeOnTheScreen();
  });

  it('does not start while the server is unreachable', async () => {
    const billing = createFakeBilling();
    await openFromProfile({ billing, fetch: createFakeFetch() });

    await pressControl(BUY_ANNUAL);

    await screen.findByText(/^Can't connect right now/);
    expect(await billing.restorePurchases()).toEqual([]);
  });

  it('stays locked while the server verifies', async () => {
    const interceptUpload = () => new Promise<Response>(noop);
    await openFromProfile({ fetch: createPurchaseFetch({ interceptUpload }) });

    await pressControl(BUY_ANNUAL);

    expect(await screen.findByRole('button', { name: 'Confirming your purchase' })).toBeDisabled();
  });

  it.each([
    { code: 'service_unavailable', message: /can't confirm it yet/ },
    { code: 'invalid_transaction', message: /couldn't confirm that purchase/ },
  ] as const)('stays unfinished after $code', async ({ code, message }) => {
    const billing = createFakeBilling();
    const fetch = createPurchaseFetch({ interceptUpload: () => createErrorResponse(code) });
    await openFromProfile({ billing, fetch });

    await pressControl(BUY_ANNUAL);

    await screen.findByText(message);
    expect(await billing.listUnfinishedTransactions()).toHaveLength(1);
  });
});

describe('restore', () => {
  async function createBillingWithHistory() {
    const billing = createFakeBilling();
    await billing.addTransaction('paid:weekly').finish();
    return billing;
  }

  it('says when there is nothing to restore', async () => {
    await openFromProfile();

    await pressControl('Restore');

    expect(await screen.findByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  it('returns to the previous screen with the restored subscription', async () => {
    await openFromProfile({ billing: await createBillingWithHistory() });

    await pressControl('Restore');

    expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
  });

  it.each([
    { code: 'purchase_owned_by_other_account', message: /belongs to another account/ },
    { code: 'invalid_transaction', message: /couldn't confirm that purchase/ },
  ] as const)('explains $code', async ({ code, message }) => {
    const interceptUpload = () => createErrorResponse(code);
    const fetch = createPurchaseFetch({ interceptUpload });
    await openFromProfile({ billing: await createBillingWithHistory(), fetch });

    await pressControl('Restore');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

describe('unfinished transaction', () => {
  it('is uploaded and finished on launch', async () => {
    const billing = createFakeBilling();
    billing.addTransaction('paid:weekly');

    await renderProfile({ billing });

    await screen.findByText(ACTIVE_STATUS);
    await waitFor(async () => expect(await billing.listUnfinishedTransactions()).toEqual([]));
  });

  it('is uploaded on reconnection', async () => {
    const billing = createFakeBilling();
    billing.addTransaction('paid:weekly');
    const fetch = jest.fn(createFakeFetch());
    const listeners = new Set<() => void>();
    const subscribeToNetworkChanges = (listener: () => void) => {
      listeners.add(listener);
      return noop;
    };
    await renderProfile({ billing, fetch, subscribeToNetworkChanges });
    await screen.findByText('Free plan');

    fetch.mockImplementation(createPurchaseFetch());
    act(() => listeners.forEach((listener) => listener()));

    expect(await screen.findByText(ACTIVE_STATUS)).toBeOnTheScreen();
  });
});
