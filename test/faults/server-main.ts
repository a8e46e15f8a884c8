// The entry point of `startServerProcess`. Its analyser never answers, so that a test can kill the
// process during an analysis.
import { MEAL_ANALYSIS_TIMEOUT_MS } from '@pcos/core';
import {
  createDatabase,
  createDirectoryPhotoStore,
  createLogger,
  createServer,
} from '@pcos/server';
import { noop } from 'es-toolkit';
import { z } from 'zod';
import { createFakeSignInProviders } from '../../dev/server/fake-sign-in';
import { RELAXED_RATE_LIMITS } from '../../dev/server/rate-limits';
import { createFakeMealAnalyser } from '../server/fake-meal-analyser';

const argumentsSchema = z.tuple([z.url(), z.string(), z.string(), z.coerce.number()]);
const [databaseUrl, photoDirectory, sessionSecret, time] = argumentsSchema.parse(
  process.argv.slice(2),
);

const logger = createLogger('error');
const app = await createServer({
  database: createDatabase(databaseUrl, logger),
  logger,
  clock: { getTime: () => time },
  rateLimits: RELAXED_RATE_LIMITS,
  sessionSecret,
  signInProviders: createFakeSignInProviders(),
  photoStore: createDirectoryPhotoStore(photoDirectory),
  mealAnalyser: {
    ...createFakeMealAnalyser(),
    analysePhoto: () => {
      process.send?.('analysing');
      return new Promise(noop);
    },
  },
  analysisTimeoutMs: MEAL_ANALYSIS_TIMEOUT_MS,
});
process.on('disconnect', () => process.exit());
process.send?.(await app.listen({ host: '127.0.0.1', port: 0 }));
