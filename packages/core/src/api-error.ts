import { z } from 'zod';

/** The body of every HTTP error response. `message` is for programmers and has no health value. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() });

export const API_ERROR_STATUS_CODES = {
  invalid_request: 400,
  invalid_credential: 400,
  invalid_transaction: 400,
  unauthorized: 401,
  entitlement_required: 403,
  not_found: 404,
  invalid_invite: 404,
  own_invite: 409,
  already_partner: 409,
  partner_limit: 409,
  invite_limit: 409,
  purchase_owned_by_other_account: 409,
  account_deleted: 410,
  access_ended: 410,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERROR_STATUS_CODES;
