import type { Clock } from '@pcos/core';
import type { Database } from '../../database/database';
import type { RateLimits } from '../../http/rate-limits';

export interface PartnerDependencies {
  database: Database;
  clock: Clock;
  rateLimits: RateLimits;
}
