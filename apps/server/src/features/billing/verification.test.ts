import { UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import { generateCertificateChain } from '../../../../../dev/server/fake-store/certificate-chain';
import { FAKE_APP } from '../../../../../dev/server/fake-store/transaction-payload';
import {
  getErrorCode,
  setUpTestDatabase,
  signInTestUser,
  startTestServer,
} from '../../../../../test/server';
import {
  buildTransaction,
  fetchEntitlements,
  getDayTime,
  postTransaction,
  setUpStore,
} from '../../../../../test/server/test-store';

const testDatabase = setUpTestDatabase();

it.each(['Production', 'Sandbox'])('accepts an upload from %s', async (environment) => {
  const { user, uploadTransaction } = await setUpStore(testDatabase);

  await uploadTransaction(buildTransaction(user, { environment }));

  expect(await fetchEntitlements(user)).toMatchObject({ entitlements: [{ status: 'active' }] });
});

it.each(['Production', 'Sandbox'])('accepts a notification from %s', async (environment) => {
  const { user, sendNotification } = await setUpStore(testDatabase);
  const transaction = buildTransaction(user, { environment });

  await sendNotification({ type: 'SUBSCRIBED', signedAt: getDayTime(0), transaction });

  expect(await fetchEntitlements(user)).toMatchObject({ entitlements: [{ status: 'active' }] });
});

it.each([
  { name: 'another app', fields: { bundleId: 'com.example.other' } },
  { name: 'the Xcode environment', fields: { environment: 'Xcode' } },
  { name: 'an unknown product', fields: { productId: 'monthly' } },
  { name: 'a subscription with no end date', fields: { expiresDate: undefined } },
])('rejects a signed transaction of $name', async ({ fields }) => {
  const { user, uploadTransaction } = await setUpStore(testDatabase);

  const response = await uploadTransaction(buildTransaction(user, fields));

  expect(getErrorCode(response)).toBe('invalid_transaction');
  expect((await fetchEntitlements(user)).entitlements).toEqual([]);
});

it.each(['Production', 'Sandbox', 'Xcode', 'LocalTesting'])(
  'rejects an unsigned transaction of environment %s',
  async (environment) => {
    const { user } = await setUpStore(testDatabase);
    const token = new UnsecuredJWT({ ...buildTransaction(user, { environment }) }).encode();

    expect(getErrorCode(await postTransaction(user, token))).toBe('invalid_transaction');
  },
);

it('rejects a transaction that an untrusted chain signed', async () => {
  const { user } = await setUpStore(testDatabase);
  const otherChain = await generateCertificateChain();

  const response = await postTransaction(
    user,
    await otherChain.signPayload(buildTransaction(user)),
  );

  expect(getErrorCode(response)).toBe('invalid_transaction');
});

it('rejects a transaction whose payload changed after signing', async () => {
  const { user, store } = await setUpStore(testDatabase);
  const parts = (await store.signPayload(buildTransaction(user))).split('.');
  const changedPayload = JSON.stringify(buildTransaction(user, { productId: 'annual' }));
  const token = parts.with(1, Buffer.from(changedPayload).toString('base64url')).join('.');

  expect(getErrorCode(await postTransaction(user, token))).toBe('invalid_transaction');
});

it.each([
  { name: 'text that is no JWS', token: 'receipt', code: 'invalid_transaction' },
  { name: 'more than 20,000 characters', token: 'a'.repeat(20_001), code: 'invalid_request' },
])('rejects $name', async ({ token, code }) => {
  const { user } = await setUpStore(testDatabase);

  expect(getErrorCode(await postTransaction(user, token))).toBe(code);
});

it('rejects a trusted notification whose nested transaction is untrusted', async () => {
  const { user, store, postNotification } = await setUpStore(testDatabase);
  const otherChain = await generateCertificateChain();
  const signedTransactionInfo = await otherChain.signPayload(buildTransaction(user));
  const data = { ...FAKE_APP, environment: 'Sandbox', signedTransactionInfo };

  const response = await postNotification(
    await store.signPayload({ notificationType: 'SUBSCRIBED', data }),
  );

  expect(getErrorCode(response)).toBe('invalid_transaction');
});

it('authorises no purchase on a server without App Store configuration', async () => {
  const user = await signInTestUser(await startTestServer(testDatabase));

  const response = await user.sendRequest({
    method: 'POST',
    url: '/v1/purchases/authorizations',
    body: { productId: 'weekly', appTransactionId: null },
  });

  expect(getErrorCode(response)).toBe('service_unavailable');
});
