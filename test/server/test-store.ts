import type { JWSTransactionDecodedPayload } from '@apple/app-store-server-library';
import { entitlementsResponseSchema, type EntitlementsResponse } from '@pcos/core';
import type { LightMyRequestResponse } from 'fastify';
import { createFakeStore, type FakeStore } from '../../dev/server/fake-store/fake-store';
import {
  signNotification,
  type StoreNotification,
} from '../../dev/server/fake-store/sign-notification';
import { buildTransactionPayload, DAY_MS } from '../../dev/server/fake-store/transaction-payload';
import type { TestDatabase } from './test-database';
import { SERVER_START_TIME, startTestServer, type TestServer } from './test-server';
import { signInTestUser, type TestUser } from './test-user';

export type TransactionPayload = JWSTransactionDecodedPayload;

export interface StoreSetup {
  server: TestServer;
  store: FakeStore;
  user: TestUser;
  /** Signs `transaction` and uploads it, by default as `user`. */
  uploadTransaction: (
    transaction: TransactionPayload,
    uploader?: TestUser,
  ) => Promise<LightMyRequestResponse>;
  sendNotification: (notification: StoreNotification) => Promise<LightMyRequestResponse>;
  postNotification: (signedPayload: string) => Promise<LightMyRequestResponse>;
}

/** Returns the instant `dayCount` days after the test server starts. */
export function getDayTime(dayCount: number): number {
  return SERVER_START_TIME + dayCount * DAY_MS;
}

/** By default a paid weekly subscription that runs from day 0 to day 7. */
export function buildTransaction(
  { userId }: TestUser,
  overrides: TransactionPayload = {},
): TransactionPayload {
  const start = { productId: 'weekly', userId, purchasedAt: SERVER_START_TIME } as const;
  return { ...buildTransactionPayload(start), ...overrides };
}

/** Returns the paid period of the same subscription from `startDay` to 7 days later. */
export function buildRenewal(previous: TransactionPayload, startDay: number): TransactionPayload {
  return {
    ...previous,
    transactionId: crypto.randomUUID(),
    purchaseDate: getDayTime(startDay),
    signedDate: getDayTime(startDay),
    expiresDate: getDayTime(startDay + 7),
    offerType: undefined,
    offerDiscountType: undefined,
  };
}

export const TRIAL_FIELDS: TransactionPayload = {
  productId: 'annual',
  offerType: 1,
  offerDiscountType: 'FREE_TRIAL',
  expiresDate: getDayTime(14),
};

export const LIFETIME_FIELDS: TransactionPayload = {
  productId: 'lifetime',
  type: 'Non-Consumable',
  expiresDate: undefined,
  appAccountToken: undefined,
};

export async function fetchEntitlements(user: TestUser): Promise<EntitlementsResponse> {
  const response = await user.sendRequest({ method: 'GET', url: '/v1/entitlements' });
  return entitlementsResponseSchema.parse(response.json());
}

export function postTransaction(
  user: TestUser,
  signedTransaction: string,
): Promise<LightMyRequestResponse> {
  const body = { signedTransaction };
  return user.sendRequest({ method: 'POST', url: '/v1/purchases/transactions', body });
}

/** Starts a server that trusts a new fake store, and signs in one user. */
export async function setUpStore(testDatabase: TestDatabase): Promise<StoreSetup> {
  const store = await createFakeStore();
  const server = await startTestServer(testDatabase, { appStore: store.appStore });
  const user = await signInTestUser(server);
  const url = '/v1/app-store/notifications';
  const postNotification: StoreSetup['postNotification'] = (signedPayload) =>
    server.app.inject({ method: 'POST', url, body: { signedPayload } });

  return {
    server,
    store,
    user,
    postNotification,
    uploadTransaction: async (transaction, uploader = user) =>
      postTransaction(uploader, await store.signPayload(transaction)),
    sendNotification: async (notification) =>
      postNotification(await signNotification(store, notification)),
  };
}
