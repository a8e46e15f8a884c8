import { accountDetailsSchema, type AccountDetails } from '@pcos/core';
import { hasErrorCode } from './api-error';
import type { HttpClient } from './http-client';

const ACCOUNT_PATH = '/v1/account';

export function fetchAccountDetails(client: HttpClient): Promise<AccountDetails> {
  return client.fetchJson({ method: 'GET', path: ACCOUNT_PATH }, accountDetailsSchema);
}

/** Succeeds also when an earlier request deleted the account and its response was lost. */
export async function deleteAccount(client: HttpClient): Promise<void> {
  try {
    await client.sendRequest({ method: 'DELETE', path: ACCOUNT_PATH });
  } catch (error) {
    if (!hasErrorCode(error, 'account_deleted')) throw error;
  }
}
