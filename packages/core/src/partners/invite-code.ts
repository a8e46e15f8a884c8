import { z } from 'zod';

/** Omits characters that resemble another: 0, O, 1, I, L, B, S, U and Z. */
export const INVITE_CODE_ALPHABET = '23456789ACDEFGHJKMNPQRTVWXY';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_DAYS = 7;

const CODE_PATTERN = new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`);
// Phone keyboards and messaging apps replace a hyphen with one of the Unicode dashes.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

/** Parses a typed code into its stored form. Its messages are shown to the user. */
export const inviteCodeSchema = z
  .string()
  .overwrite((text) => text.replace(SEPARATOR_PATTERN, '').toUpperCase())
  .length(INVITE_CODE_LENGTH, `A code has ${INVITE_CODE_LENGTH} letters and numbers`)
  .regex(CODE_PATTERN, "One of those characters isn't used in codes. Check it and try again");

export function formatInviteCode(code: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, middleIndex)}-${code.slice(middleIndex)}`;
}

/** The path of both the app's invite route and the server's fallback page. */
export function getInvitePath(code: string): string {
  return `/invite/${code}`;
}

/** Returns the code of the invite link in `text`, or `null` when `text` has no such link. */
export function findLinkedCode(text: string): string | null {
  const [, code] = new RegExp(getInvitePath('(\\w+)')).exec(text) ?? [];
  return inviteCodeSchema.safeParse(code).data ?? null;
}
