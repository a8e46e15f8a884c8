import { z } from 'zod';
import { authProviderSchema } from '../accounts/sign-in';
import { instantSchema } from '../time/entry-time';

const purchaseSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  environment: z.string(),
  productId: z.string(),
  purchasedAt: instantSchema,
  expiresAt: instantSchema.nullable(),
  revokedAt: instantSchema.nullable(),
  isTrial: z.boolean(),
});

export const accountDetailsSchema = z.object({
  authProvider: authProviderSchema,
  /** The provider's identifier of the user, or their email address. */
  subject: z.string(),
  createdAt: instantSchema,
  /** The change counter. A phone whose cursor has reached it holds every record. */
  lastVersion: z.int(),
  purchases: z.array(purchaseSchema),
});
export type AccountDetails = z.infer<typeof accountDetailsSchema>;
