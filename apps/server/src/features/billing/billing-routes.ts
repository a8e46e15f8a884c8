import {
  purchaseAuthorizationRequestSchema,
  purchaseAuthorizationSchema,
  transactionUploadSchema,
  TRIAL_PRODUCT_ID,
  type Clock,
} from '@pcos/core';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { createMissingUserError } from '../../database/deleted-accounts';
import { ApiError } from '../../http/api-error';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES, type App } from '../../http/app';
import { getCaller } from '../accounts';
import { readEntitlements } from '../entitlements';
import type { AppStore } from './app-store';
import { savePurchaseUpdate } from './save-purchase-update';

export interface BillingDependencies {
  database: Database;
  clock: Clock;
  /** Without it every purchase route answers 503, so the app starts no purchase. */
  appStore?: AppStore;
}

const AUTHORIZATION_SCHEMA = {
  summary: 'Confirm that a purchase can be verified, and withhold a second trial',
  body: purchaseAuthorizationRequestSchema,
  response: { 200: purchaseAuthorizationSchema, ...ERROR_RESPONSES },
};

const UPLOAD_SCHEMA = {
  summary: 'Verify and store an App Store transaction',
  body: transactionUploadSchema,
  response: NO_CONTENT_RESPONSES,
};

const NOTIFICATION_SCHEMA = {
  summary: 'Receive an App Store Server Notification, version 2',
  security: [],
  body: z.object({ signedPayload: z.string() }),
  response: NO_CONTENT_RESPONSES,
};

function requireAppStore({ appStore }: BillingDependencies): AppStore {
  if (appStore) return appStore;
  throw new ApiError('service_unavailable', 'The APP_STORE_* variables are not configured');
}

export function registerPurchaseRoutes(app: App, dependencies: BillingDependencies): void {
  const { database, clock } = dependencies;

  app.post('/v1/purchases/authorizations', { schema: AUTHORIZATION_SCHEMA }, async (request) => {
    const appStore = requireAppStore(dependencies);
    const { productId, appTransactionId } = request.body;
    if (productId !== TRIAL_PRODUCT_ID || appTransactionId === null) return { trialOverride: null };

    const scope = { executor: database.executor, userId: getCaller(request).userId };
    const { isTrialEligible } = await readEntitlements(scope, clock.getTime());
    return { trialOverride: isTrialEligible ? null : appStore.signTrialOverride(appTransactionId) };
  });

  app.post('/v1/purchases/transactions', { schema: UPLOAD_SCHEMA }, async (request, reply) => {
    const { userId } = getCaller(request);
    const appStore = requireAppStore(dependencies);
    const update = await appStore.verifyTransaction(request.body.signedTransaction);
    if (!update) {
      throw new ApiError('invalid_transaction', 'signedTransaction names no known product');
    }
    const ownerId = await savePurchaseUpdate(database, update, userId);
    if (ownerId === null) throw await createMissingUserError(database.executor, userId);
    if (ownerId !== userId) {
      throw new ApiError('purchase_owned_by_other_account', 'Another user owns signedTransaction');
    }
    return reply.code(204).send();
  });
}

/** The route is public: Apple's signature authenticates the request. */
export function registerStoreNotificationRoute(app: App, dependencies: BillingDependencies): void {
  app.post(
    '/v1/app-store/notifications',
    { schema: NOTIFICATION_SCHEMA },
    async (request, reply) => {
      const appStore = requireAppStore(dependencies);
      const update = await appStore.verifyNotification(request.body.signedPayload);
      if (update) await savePurchaseUpdate(dependencies.database, update);
      return reply.code(204).send();
    },
  );
}
