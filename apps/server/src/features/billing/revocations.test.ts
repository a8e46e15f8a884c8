import { expect, it } from 'vitest';
import { setUpTestDatabase, signInTestUser } from '../../../../../test/server';
import {
  buildTransaction,
  fetchEntitlements,
  getDayTime,
  LIFETIME_FIELDS,
  setUpStore,
} from '../../../../../test/server/test-store';

const testDatabase = setUpTestDatabase();

/** The purchase has no `appAccountToken`, so no account owns it until one uploads it. */
async function setUpPurchase() {
  const setup = await setUpStore(testDatabase);
  const purchase = buildTransaction(setup.user, LIFETIME_FIELDS);
  const transaction = { ...purchase, revocationDate: getDayTime(1) };
  const sendRevocation = (type = 'REFUND') =>
    setup.sendNotification({ type, signedAt: getDayTime(1), transaction });
  return { ...setup, purchase, sendRevocation };
}

it.each(['REFUND', 'REVOKE'])(
  'gives no access for a transaction that was signed before a %s that had no owner',
  async (type) => {
    const { user, purchase, uploadTransaction, sendRevocation } = await setUpPurchase();
    await sendRevocation(type);

    await uploadTransaction(purchase);

    expect(await fetchEntitlements(user)).toMatchObject({ entitlements: [{ status: 'expired' }] });
  },
);

it("gives a new account no access for a deleted account's refunded transaction", async () => {
  const { server, user, purchase, uploadTransaction, sendRevocation } = await setUpPurchase();
  await uploadTransaction(purchase);
  await sendRevocation();
  await user.sendRequest({ method: 'DELETE', url: '/v1/account' });
  const newUser = await signInTestUser(server);

  await uploadTransaction(purchase, newUser);

  expect(await fetchEntitlements(newUser)).toMatchObject({ entitlements: [{ status: 'expired' }] });
});

it('gives access after a refund that had no owner is reversed', async () => {
  const { user, purchase, uploadTransaction, sendRevocation, sendNotification } =
    await setUpPurchase();
  await sendRevocation();
  const signedAt = getDayTime(2);
  await sendNotification({ type: 'REFUND_REVERSED', signedAt, transaction: purchase });

  await uploadTransaction(purchase);

  expect(await fetchEntitlements(user)).toMatchObject({ entitlements: [{ status: 'active' }] });
});
