import { contentResponseSchema, type ContentResponse } from '@pcos/core';
import type { Account } from '../../account/open-account';
import { saveLocalValue } from '../../account/use-local-value';
import { fetchContent } from '../../api/content-api';
import type { LocalValue } from '../../storage/local-values';

export const CACHED_CONTENT: LocalValue<ContentResponse> = {
  key: 'content',
  schema: contentResponseSchema,
  defaultValue: { version: '', catalogue: null },
};

/** Stores the server's content if it differs from `storedVersion`. Returns the server's version. */
export async function refreshContent(
  account: Account,
  storedVersion: string,
  signal: AbortSignal,
): Promise<string> {
  const response = await fetchContent(account.httpClient, storedVersion);
  // An aborted request was made with earlier entitlements, and must not replace a later response.
  if (response.catalogue !== null && !signal.aborted) {
    await saveLocalValue(account, CACHED_CONTENT, response);
  }
  return response.version;
}
