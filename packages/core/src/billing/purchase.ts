import { z } from 'zod';

/** Apple's signed transactions are about 6,000 characters long. */
const MAX_SIGNED_TRANSACTION_LENGTH = 20_000;
const MAX_TRANSACTION_ID_LENGTH = 64;

/** The product identifiers of the current offering in App Store Connect. */
export const productIdSchema = z.enum(['annual', 'weekly', 'partner_pass']);
export type ProductId = z.infer<typeof productIdSchema>;

export const TRIAL_PRODUCT_ID: ProductId = 'annual';

export const purchaseAuthorizationRequestSchema = z.object({
  productId: productIdSchema,
  /** Identifies the App Store customer; `null` when the phone cannot provide it. */
  appTransactionId: z.string().min(1).max(MAX_TRANSACTION_ID_LENGTH).nullable(),
});
export type PurchaseAuthorizationRequest = z.infer<typeof purchaseAuthorizationRequestSchema>;

export const purchaseAuthorizationSchema = z.object({
  /** A JWS that makes the App Store withhold the trial; `null` leaves the decision to the store. */
  trialOverride: z.string().nullable(),
});
export type PurchaseAuthorization = z.infer<typeof purchaseAuthorizationSchema>;

export const transactionUploadSchema = z.object({
  signedTransaction: z.string().min(1).max(MAX_SIGNED_TRANSACTION_LENGTH),
});
