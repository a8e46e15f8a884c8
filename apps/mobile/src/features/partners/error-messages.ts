import { MAX_ACTIVE_PARTNER_COUNT, MAX_PENDING_INVITE_COUNT } from '@pcos/core';
import { ApiError, hasErrorCode, NetworkError } from '../../api/api-error';

export type MessagesByCode = Record<string, string>;

export const INVITE_MESSAGES = {
  entitlement_required: 'Inviting someone needs Partner Pass or Premium.',
  partner_limit: `You can share with up to ${MAX_ACTIVE_PARTNER_COUNT} people. Revoke someone's access to invite another.`,
  invite_limit: `You have ${MAX_PENDING_INVITE_COUNT} invites waiting. Withdraw one to make another.`,
} satisfies MessagesByCode;

export const REDEEM_MESSAGES: MessagesByCode = {
  invalid_invite:
    "That code doesn't work. It may be mistyped, expired or already used, so check it or ask for a new one.",
  own_invite: "That's your own invite. Send it to the person you'd like to share with.",
  already_partner: 'You already follow the person who sent this invite.',
  partner_limit: `They already share with ${MAX_ACTIVE_PARTNER_COUNT} people, which is the limit. Ask them to make room.`,
  rate_limited: 'Too many tries. Wait an hour, then try again.',
};

export function describeError(error: unknown, messages: MessagesByCode = {}): string {
  if (error instanceof NetworkError) return "You're offline. Connect, then try again.";
  if (hasErrorCode(error, 'unauthorized')) return 'Your sign-in has expired.';
  const message = error instanceof ApiError && error.code !== null && messages[error.code];
  return message || 'Something went wrong on our side. Try again in a moment.';
}
