import { purchaseAuthorizationSchema } from '@pcos/core';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../../../../dev/server/fake-store/transaction-payload';
import {
  getErrorCode,
  setUpTestDatabase,
  signInTestUser,
  type TestUser,
} from '../../../../../test/server';
import {
  buildRenewal,
  buildTransaction,
  fetchEntitlements,
  getDayTime,
  LIFETIME_FIELDS,
  postTransaction,
  setUpStore,
  TRIAL_FIELDS,
  type StoreSetup,
} from '../../../../../test/server/test-store';
import { storeTransactions, users } from '../../database/schema';
import { grantEntitlement } from '../entitlements';

const testDatabase = setUpTestDatabase();

async function listStatuses(user: TestUser): Promise<string[]> {
  const { entitlements } = await fetchEntitlements(user);
  return entitlements.map(({ kind, status }) => `${kind} ${status}`);
}

async function deleteUser({ server, user }: StoreSetup): Promise<void> {
  await server.database.executor.delete(users).where(eq(users.id, user.userId));
}

/** Buys the annual product as the app does, with a new store customer. */
async function buyAnnual({ store, server, user }: StoreSetup): Promise<void> {
  const customerId = crypto.randomUUID();
  const response = await user.sendRequest({
    method: 'POST',
    url: '/v1/purchases/authorizations',
    body: { productId: 'annual', appTransactionId: customerId },
  });
  const { trialOverride } = purchaseAuthorizationSchema.parse(response.json());
  const purchase = { productId: 'annual', userId: user.userId, trialOverride } as const;
  const transaction = await store.sellProduct(customerId, purchase, server.clock.getTime());
  await postTransaction(user, transaction.signedTransaction);
}

describe('trial', () => {
  it('starts for an account that has had none', async () => {
    const setup = await setUpStore(testDatabase);

    await buyAnnual(setup);

    expect(await listStatuses(setup.user)).toEqual(['premium trial']);
  });

  it('is withheld the second time, also from a new store customer', async () => {
    const setup = await setUpStore(testDatabase);
    await buyAnnual(setup);
    setup.server.clock.advanceTime(15 * DAY_MS);

    await buyAnnual(setup);

    expect(await listStatuses(setup.user)).toEqual(['premium expired', 'premium active']);
  });

  it('still counts after it has become a paid subscription', async () => {
    const { user, uploadTransaction } = await setUpStore(testDatabase);
    const trial = buildTransaction(user, TRIAL_FIELDS);
    await uploadTransaction(trial);

    await uploadTransaction(buildRenewal(trial, 14));

    expect(await fetchEntitlements(user)).toMatchObject({ isTrialEligible: false });
  });
});

describe('status', () => {
  it('becomes expired at the end date without a notification', async () => {
    const { server, user, uploadTransaction } = await setUpStore(testDatabase);
    await uploadTransaction(buildTransaction(user));

    server.clock.advanceTime(7 * DAY_MS);

    expect(await listStatuses(user)).toEqual(['premium expired']);
  });

  it.each([
    { name: 'subscription', fields: {}, expected: 'premium expired' },
    { name: 'lifetime purchase', fields: LIFETIME_FIELDS, expected: 'lifetime expired' },
  ])('of a refunded $name stays expired after an older upload', async ({ fields, expected }) => {
    const { user, uploadTransaction, sendNotification } = await setUpStore(testDatabase);
    const original = buildTransaction(user, fields);
    await uploadTransaction(original);
    const transaction = { ...original, revocationDate: getDayTime(1) };
    await sendNotification({ type: 'REFUND', signedAt: getDayTime(1), transaction });

    await uploadTransaction(original);

    expect(await listStatuses(user)).toEqual([expected]);
  });

  it('stays active when an earlier period is refunded', async () => {
    const { server, user, uploadTransaction, sendNotification } = await setUpStore(testDatabase);
    const first = buildTransaction(user);
    await uploadTransaction(buildRenewal(first, 7));
    server.clock.advanceTime(8 * DAY_MS);

    const transaction = { ...first, revocationDate: getDayTime(8) };
    await sendNotification({ type: 'REFUND', signedAt: getDayTime(8), transaction });

    expect(await listStatuses(user)).toEqual(['premium active']);
  });

  it('renews again when the user resubscribes after cancelling', async () => {
    const { user, uploadTransaction, sendNotification } = await setUpStore(testDatabase);
    const transaction = buildTransaction(user);
    const renewalInfo = { autoRenewStatus: 0 };
    await sendNotification({ type: 'EXPIRED', signedAt: getDayTime(7), transaction, renewalInfo });

    await uploadTransaction(buildRenewal(transaction, 10));

    expect(await fetchEntitlements(user)).toMatchObject({ entitlements: [{ willRenew: true }] });
  });

  it('of a granted entitlement outlasts a subscription', async () => {
    const { server, user, uploadTransaction } = await setUpStore(testDatabase);
    await grantEntitlement(server.database, user.userId, 'lifetime');
    await uploadTransaction(buildTransaction(user));

    server.clock.advanceTime(8 * DAY_MS);

    expect(await listStatuses(user)).toEqual(['lifetime active', 'premium expired']);
  });
});

describe('ownership', () => {
  it('refuses a purchase that another account made', async () => {
    const { server, user, uploadTransaction } = await setUpStore(testDatabase);
    const otherUser = await signInTestUser(server);

    const response = await uploadTransaction(buildTransaction(user), otherUser);

    expect(getErrorCode(response)).toBe('purchase_owned_by_other_account');
    expect(await listStatuses(otherUser)).toEqual([]);
  });

  it('matches appAccountToken in any letter case', async () => {
    const { user, sendNotification } = await setUpStore(testDatabase);
    const transaction = buildTransaction(user, { appAccountToken: user.userId.toUpperCase() });

    await sendNotification({ type: 'SUBSCRIBED', signedAt: getDayTime(0), transaction });

    expect(await listStatuses(user)).toEqual(['premium active']);
  });

  it('gives a purchase without appAccountToken to one of two simultaneous uploaders', async () => {
    const { server, user, store } = await setUpStore(testDatabase);
    const uploaders = [user, await signInTestUser(server)];
    const token = await store.signPayload(buildTransaction(user, LIFETIME_FIELDS));

    const responses = await Promise.all(uploaders.map((each) => postTransaction(each, token)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
  });

  it("refuses a later period of another account's subscription", async () => {
    const { server, user, uploadTransaction } = await setUpStore(testDatabase);
    const first = buildTransaction(user, { appAccountToken: undefined });
    await uploadTransaction(first);

    const response = await uploadTransaction(buildRenewal(first, 7), await signInTestUser(server));

    expect(getErrorCode(response)).toBe('purchase_owned_by_other_account');
  });

  it('gives a resubscription to the account that paid for it', async () => {
    const { server, user, uploadTransaction } = await setUpStore(testDatabase);
    const first = buildTransaction(user);
    await uploadTransaction(first);
    server.clock.advanceTime(10 * DAY_MS);
    const buyer = await signInTestUser(server);

    await uploadTransaction({ ...buildRenewal(first, 10), appAccountToken: buyer.userId }, buyer);

    expect(await listStatuses(buyer)).toEqual(['premium active']);
    expect(await listStatuses(user)).toEqual(['premium expired']);
  });
});

describe('after account deletion', () => {
  it('acknowledges a notification and holds no row of the purchase', async () => {
    const setup = await setUpStore(testDatabase);
    const first = buildTransaction(setup.user, { originalTransactionId: 'of-deleted-user' });
    await setup.uploadTransaction(first);
    await deleteUser(setup);

    const response = await setup.sendNotification({
      type: 'DID_RENEW',
      signedAt: getDayTime(7),
      transaction: buildRenewal(first, 7),
    });

    const rowCount = await setup.server.database.executor.$count(
      storeTransactions,
      eq(storeTransactions.originalTransactionId, 'of-deleted-user'),
    );
    expect(response.statusCode).toBe(204);
    expect(rowCount).toBe(0);
  });

  it('sends renewals to the new account that restored the subscription', async () => {
    const setup = await setUpStore(testDatabase);
    const first = buildTransaction(setup.user);
    await setup.uploadTransaction(first);
    await deleteUser(setup);
    const newUser = await signInTestUser(setup.server);
    await setup.uploadTransaction(first, newUser);
    setup.server.clock.advanceTime(8 * DAY_MS);

    const transaction = buildRenewal(first, 7);
    await setup.sendNotification({ type: 'DID_RENEW', signedAt: getDayTime(7), transaction });

    expect(await listStatuses(newUser)).toEqual(['premium active']);
  });
});
