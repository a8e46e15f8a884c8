import { z } from 'zod';
import { instantSchema } from '../time/entry-time';

export const entitlementSchema = z.object({
  kind: z.enum(['premium', 'partner_pass', 'path', 'lifetime']),
  source: z.enum(['subscription', 'lifetime', 'legacy']),
  status: z.enum(['trial', 'active', 'grace', 'expired']),
  /** When access ends unless it is renewed; `null` for no end. */
  expiresAt: instantSchema.nullable(),
  /** Whether the store will charge again at `expiresAt`. */
  willRenew: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const entitlementsResponseSchema = z.object({
  entitlements: z.array(entitlementSchema),
  /** False once the account has had a trial. */
  isTrialEligible: z.boolean(),
});
export type EntitlementsResponse = z.infer<typeof entitlementsResponseSchema>;
