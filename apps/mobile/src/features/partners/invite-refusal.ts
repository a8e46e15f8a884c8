import { MAX_ACTIVE_PARTNER_COUNT } from '@pcos/core';
import { ApiError } from '../../api/api-error';

interface InviteRefusal {
  title: string;
  message: string;
}

const REFUSALS_BY_CODE: Record<string, InviteRefusal> = {
  invalid_invite: {
    title: 'This invite no longer works',
    message: 'It may have expired or already been used. Ask them to send a new one.',
  },
  own_invite: {
    title: "That's your own invite",
    message: "Send it to the person you'd like to share with. It still works.",
  },
  already_partner: {
    title: 'You already follow them',
    message: "You don't need this invite. What they share is in Partner view.",
  },
  partner_limit: {
    title: "They can't add anyone yet",
    message: `They already share with ${MAX_ACTIVE_PARTNER_COUNT} people. Once they've made room, open the link again.`,
  },
};

/** Returns `undefined` unless `error` refuses an invite link, so that a retry would fail too. */
export function findInviteRefusal(error: unknown): InviteRefusal | undefined {
  return error instanceof ApiError && error.code !== null
    ? REFUSALS_BY_CODE[error.code]
    : undefined;
}
