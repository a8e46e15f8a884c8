import { transactionUploadSchema, type Entitlement } from '@pcos/core';
import type { Services } from '@pcos/mobile/src/services/services';
import { buildEntitlement } from '../factories';
import { createFakeFetch } from './fake-fetch';

interface PurchaseServerOptions {
  entitlements?: Entitlement[];
  isTrialEligible?: boolean;
  /** Runs before an upload is stored. A returned response is sent instead of storing it. */
  interceptUpload?: () => Promise<Response> | Response | undefined;
}

/** The `signedTransaction` values of the fake Billing, and what the server derives from each. */
const ENTITLEMENTS: Record<string, Entitlement> = {
  'trial:annual': buildEntitlement({ status: 'trial' }),
  'paid:annual': buildEntitlement(),
  'paid:weekly': buildEntitlement(),
  'paid:partner_pass': buildEntitlement({ kind: 'partner_pass' }),
};

/** Answers the purchase and entitlement routes for transactions of the fake Billing. */
export function createPurchaseFetch(options: PurchaseServerOptions = {}): Services['fetch'] {
  const { isTrialEligible = true, interceptUpload } = options;
  const entitlements = new Set(options.entitlements);
  return createFakeFetch({
    'GET /v1/entitlements': () => ({ entitlements: [...entitlements], isTrialEligible }),
    'POST /v1/purchases/authorizations': () => ({
      trialOverride: isTrialEligible ? null : 'override',
    }),
    'POST /v1/purchases/transactions': (body) => {
      const response = interceptUpload?.();
      if (response) return response;
      const entitlement = ENTITLEMENTS[transactionUploadSchema.parse(body).signedTransaction];
      if (entitlement) entitlements.add(entitlement);
      return null;
    },
  });
}
