import { z } from 'zod';
import { syncedRecordSchema } from '../sync/protocol';

export const EMAIL_CODE_LENGTH = 6;
export const EMAIL_CODE_LIFETIME_MINUTES = 10;
const MAX_TOKEN_LENGTH = 8192;

export const authProviderSchema = z.enum(['apple', 'google', 'email']);
export type AuthProvider = z.infer<typeof authProviderSchema>;

const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const emailAddressSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'Enter a valid email address')
  .pipe(z.email('Enter a valid email address'));

export const signInOptionsSchema = z.object({ providers: z.array(authProviderSchema) });

/** A single-use value. The app passes its SHA-256 hex digest to Apple. */
export const nonceResponseSchema = z.object({ nonce: z.string() });

export const emailCodeRequestSchema = z.object({ email: emailAddressSchema });

const credentialSchema = z.discriminatedUnion('provider', [
  z.object({
    provider: z.literal('apple'),
    identityToken: tokenSchema,
    authorizationCode: tokenSchema,
    /** The unhashed value from the nonce response. */
    nonce: tokenSchema,
  }),
  z.object({ provider: z.literal('google'), idToken: tokenSchema }),
  emailCodeRequestSchema.extend({
    provider: z.literal('email'),
    code: z.string().regex(/^\d+$/).length(EMAIL_CODE_LENGTH),
  }),
]);

export const signInRequestSchema = credentialSchema.and(
  z.object({
    /** From this phone's interrupted session. It recreates an account that a restore lost. */
    recoverySeed: z.uuid().optional(),
  }),
);
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const sessionSchema = z.object({
  token: z.string(),
  userId: z.uuid(),
  authProvider: authProviderSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const signInResponseSchema = z.object({
  session: sessionSchema,
  recoverySeed: z.uuid().nullish(),
  /** Lets a returning user reach Today before the first sync. `null` before Onboarding. */
  profile: syncedRecordSchema.nullable(),
});
export type SignInResponse = z.infer<typeof signInResponseSchema>;
