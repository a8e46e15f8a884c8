import type { Clock } from '@pcos/core';
import type { Database } from '../../database/database';
import type { RateLimits } from '../../http/rate-limits';
import type { Logger } from '../../logging/logger';
import type { MealAnalyser } from '../recognition';
import type { PhotoStore } from './photo-store';

export interface MealDependencies {
  database: Database;
  clock: Clock;
  logger: Logger;
  rateLimits: RateLimits;
  photoStore: PhotoStore;
  mealAnalyser: MealAnalyser;
  analysisTimeoutMs: number;
}
