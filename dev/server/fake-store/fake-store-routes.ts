import type { JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { transactionUploadSchema } from '@pcos/core';
import { ApiError, type App } from '@pcos/server';
import { decodeJwt } from 'jose';
import { z } from 'zod';
import type { FakeStore } from './fake-store';
import { FAKE_CUSTOMERS_PATH, FAKE_NOTIFICATIONS_PATH, fakePurchaseSchema } from './protocol';
import { signNotification } from './sign-notification';

const CUSTOMER_PATH = `${FAKE_CUSTOMERS_PATH}/:customerId`;
const customerParamsSchema = z.object({ customerId: z.uuid() });

/** The routes that the development apps' fake Billing calls instead of StoreKit. */
export function registerFakeStoreRoutes(app: App, store: FakeStore): void {
  app.get(CUSTOMER_PATH, { schema: { params: customerParamsSchema } }, ({ params }) =>
    store.getCustomer(params.customerId),
  );

  app.post(
    `${CUSTOMER_PATH}/transactions`,
    { schema: { params: customerParamsSchema, body: fakePurchaseSchema } },
    ({ params, body }) => store.sellProduct(params.customerId, body, Date.now()),
  );

  app.post(
    `${CUSTOMER_PATH}/transactions/:transactionId/finish`,
    { schema: { params: customerParamsSchema.extend({ transactionId: z.uuid() }) } },
    ({ params: { customerId, transactionId } }) => {
      const { transactions } = store.getCustomer(customerId);
      const transaction = transactions.find(({ id }) => id === transactionId);
      if (!transaction) throw new ApiError('not_found', `Unknown transactionId ${transactionId}`);
      transaction.isFinished = true;
      return transaction;
    },
  );

  // Answers with the body that the App Store would post to the server after a purchase.
  app.post(
    FAKE_NOTIFICATIONS_PATH,
    { schema: { body: transactionUploadSchema } },
    async ({ body }) => {
      const transaction = decodeJwt<JWSTransactionDecodedPayload>(body.signedTransaction);
      const notification = { type: 'SUBSCRIBED', signedAt: Date.now(), transaction };
      return { signedPayload: await signNotification(store, notification) };
    },
  );
}
