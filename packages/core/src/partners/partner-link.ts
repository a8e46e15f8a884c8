import { z } from 'zod';
import { createTextSchema } from '../text-schema';
import { instantSchema } from '../time/entry-time';
import { inviteCodeSchema } from './invite-code';
import { shareFieldSchema, sharedDataSchema } from './shared-data';

export const MAX_ACTIVE_PARTNER_COUNT = 3;
export const MAX_PENDING_INVITE_COUNT = 5;
const MAX_PERSON_NAME_LENGTH = 40;

const personNameSchema = createTextSchema(MAX_PERSON_NAME_LENGTH).min(1, 'Enter a name');

/** What the owner chooses for one partner. */
export const linkSettingsSchema = z.object({
  /** Shown only to the owner. */
  partnerName: personNameSchema,
  /** Shown to this partner. */
  ownerName: personNameSchema,
  shareFields: z.array(shareFieldSchema).max(shareFieldSchema.options.length),
});
export type LinkSettings = z.infer<typeof linkSettingsSchema>;

/** The owner's side of a share. */
export const partnerLinkSchema = linkSettingsSchema.extend({
  id: z.uuid(),
  /** `ended` means that the partner left or deleted their account. Revoking deletes the link. */
  status: z.enum(['pending', 'active', 'expired', 'ended']),
  code: z.string(),
  /** When the code stops working. An active link does not expire. */
  expiresAt: instantSchema,
});
export type PartnerLink = z.infer<typeof partnerLinkSchema>;

export const partnerLinksResponseSchema = z.object({ links: z.array(partnerLinkSchema) });

export const redeemInviteRequestSchema = z.object({ code: inviteCodeSchema });

/** The partner's side of a share. */
export const followSchema = z.object({
  id: z.uuid(),
  /** `null` once access has ended, for whatever reason. */
  ownerName: z.string().nullable(),
});
export type Follow = z.infer<typeof followSchema>;

export const followsResponseSchema = z.object({ follows: z.array(followSchema) });

export const partnerViewSchema = z.object({
  ownerName: z.string(),
  /** When the server computed the view. An edit time would reveal activity in unshared fields. */
  updatedAt: instantSchema,
  sharedData: sharedDataSchema,
});
export type PartnerView = z.infer<typeof partnerViewSchema>;

export function countLinks(links: readonly PartnerLink[], status: PartnerLink['status']): number {
  return links.filter((link) => link.status === status).length;
}
