import { MEAL_ANALYSIS_TIMEOUT_MS, type Clock } from '@pcos/core';
import {
  createDatabase,
  createDirectoryPhotoStore,
  createLogger,
  createServer,
  type App,
  type Database,
  type ServerDependencies,
} from '@pcos/server';
import { onTestFinished } from 'vitest';
import { createFakeSignInProviders } from '../../dev/server/fake-sign-in';
import { RELAXED_RATE_LIMITS } from '../../dev/server/rate-limits';
import { DEFAULT_TIME } from '../factories';
import { createFakeMealAnalyser } from './fake-meal-analyser';
import { createTemporaryDirectory } from './temporary-directory';
import type { TestDatabase } from './test-database';

/** One hour after the factories' default time, so that their edits are in the past. */
export const SERVER_START_TIME = DEFAULT_TIME + 60 * 60 * 1000;

export interface TestClock extends Clock {
  advanceTime: (durationMs: number) => void;
}

export interface TestServer {
  app: App;
  url: string;
  database: Database;
  /** Stands still unless a test advances it. */
  clock: TestClock;
  photoDirectory: string;
  logLines: string[];
}

export function createTestClock(): TestClock {
  let time = SERVER_START_TIME;
  return {
    getTime: () => time,
    advanceTime: (durationMs) => {
      time += durationMs;
    },
  };
}

/** Starts the real server with fake sign-in and analyser, until the current test finishes. */
export async function startTestServer(
  testDatabase: TestDatabase,
  overrides: Partial<Omit<ServerDependencies, 'clock' | 'database' | 'logger'>> = {},
): Promise<TestServer> {
  const logLines: string[] = [];
  const logger = createLogger('trace', { write: (line) => logLines.push(line) });
  const database = createDatabase(testDatabase.url, logger);
  const clock = createTestClock();
  const photoDirectory = await createTemporaryDirectory();

  const app = await createServer({
    database,
    logger,
    clock,
    rateLimits: RELAXED_RATE_LIMITS,
    sessionSecret: 'test-session-secret-of-32-characters',
    signInProviders: createFakeSignInProviders(),
    photoStore: createDirectoryPhotoStore(photoDirectory),
    mealAnalyser: createFakeMealAnalyser(),
    analysisTimeoutMs: MEAL_ANALYSIS_TIMEOUT_MS,
    ...overrides,
  });
  onTestFinished(async () => {
    await app.close();
    await database.close();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { app, url, database, clock, photoDirectory, logLines };
}
