import { accountDetailsSchema } from '@pcos/core';
import { expect, it } from 'vitest';
import { setUpTestDatabase, signInTestUser } from '../../../../../test/server';
import { buildTransaction, setUpStore } from '../../../../../test/server/test-store';

const testDatabase = setUpTestDatabase();

it("lists the caller's purchases and no other user's", async () => {
  const { server, user, uploadTransaction } = await setUpStore(testDatabase);
  const otherUser = await signInTestUser(server);
  const transaction = buildTransaction(user);
  await uploadTransaction(transaction);
  await uploadTransaction(buildTransaction(otherUser), otherUser);

  const response = await user.sendRequest({ url: '/v1/account' });

  expect(accountDetailsSchema.parse(response.json()).purchases).toMatchObject([
    { transactionId: transaction.transactionId, productId: 'weekly', isTrial: false },
  ]);
});
