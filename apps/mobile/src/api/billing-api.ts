import {
  purchaseAuthorizationSchema,
  type PurchaseAuthorization,
  type PurchaseAuthorizationRequest,
} from '@pcos/core';
import type { HttpClient } from './http-client';

export function authorizePurchase(
  client: HttpClient,
  request: PurchaseAuthorizationRequest,
): Promise<PurchaseAuthorization> {
  return client.fetchJson(
    { method: 'POST', path: '/v1/purchases/authorizations', json: request },
    purchaseAuthorizationSchema,
  );
}

export function uploadTransaction(client: HttpClient, signedTransaction: string): Promise<void> {
  return client.sendRequest({
    method: 'POST',
    path: '/v1/purchases/transactions',
    json: { signedTransaction },
  });
}
