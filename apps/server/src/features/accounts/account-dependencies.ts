import type { Clock } from '@pcos/core';
import type { Database } from '../../database/database';
import type { RateLimits } from '../../http/rate-limits';
import type { SignInProviders } from './sign-in-providers';

export interface AccountDependencies {
  database: Database;
  clock: Clock;
  rateLimits: RateLimits;
  /** Signs session tokens and keys the digests of emailed codes. */
  sessionSecret: string;
  signInProviders: SignInProviders;
}
