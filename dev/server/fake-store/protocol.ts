import { productIdSchema } from '@pcos/core';
import { z } from 'zod';

export const FAKE_CUSTOMERS_PATH = '/fake-store/customers';
export const FAKE_NOTIFICATIONS_PATH = '/fake-store/notifications';

export const fakeTransactionSchema = z.object({
  id: z.string(),
  signedTransaction: z.string(),
  isFinished: z.boolean(),
});
export type FakeTransaction = z.infer<typeof fakeTransactionSchema>;

/** The equivalent of an Apple Account. */
export const fakeCustomerSchema = z.object({
  isTrialEligible: z.boolean(),
  transactions: z.array(fakeTransactionSchema),
});
export type FakeCustomer = z.infer<typeof fakeCustomerSchema>;

export const fakePurchaseSchema = z.object({
  productId: productIdSchema,
  userId: z.uuid(),
  trialOverride: z.string().nullable(),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;
