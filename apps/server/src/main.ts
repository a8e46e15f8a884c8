import { MEAL_ANALYSIS_TIMEOUT_MS, systemClock } from '@pcos/core';
import { readConfiguration, type Configuration } from './configuration';
import { CONTENT_DIRECTORY } from './content-directory';
import { createServer } from './create-server';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate-database';
import {
  APPLE_ORIGIN,
  createAppleTokenRevoker,
  createAppleVerifier,
  createGoogleVerifier,
  createSmtpCodeSender,
  GOOGLE_KEY_SET_URL,
  type SignInProviders,
} from './features/accounts';
import { createAppStore, readAppStoreConfiguration } from './features/billing';
import { loadCatalogue, seedCatalogue } from './features/content';
import { createDirectoryPhotoStore } from './features/meals';
import { createMealAnalyser } from './features/recognition';
import { DEFAULT_RATE_LIMITS } from './http/rate-limits';
import { createLogger } from './logging/logger';
import { MODEL_DIRECTORY } from './model-directory';
import { runUntilSignal, type RunningService } from './run-until-signal';

function createSignInProviders({ apple, google, smtp }: Configuration): SignInProviders {
  const clock = systemClock;
  return {
    apple: apple && createAppleVerifier({ ...apple, origin: APPLE_ORIGIN, clock }),
    revokeAppleToken: apple && createAppleTokenRevoker({ ...apple, origin: APPLE_ORIGIN, clock }),
    google: google && createGoogleVerifier({ ...google, keySetUrl: GOOGLE_KEY_SET_URL, clock }),
    email: smtp && createSmtpCodeSender(smtp),
  };
}

async function startServer(): Promise<RunningService> {
  const configuration = readConfiguration(process.env);
  const appStoreConfiguration = readAppStoreConfiguration(process.env);
  const logger = createLogger(configuration.logLevel);
  await migrateDatabase(configuration.databaseUrl, logger);
  const catalogue = await loadCatalogue(CONTENT_DIRECTORY);
  const database = createDatabase(configuration.databaseUrl, logger);
  await seedCatalogue(database, catalogue);
  const mealAnalyser = await createMealAnalyser({ modelDirectory: MODEL_DIRECTORY });

  const server = await createServer({
    database,
    logger,
    clock: systemClock,
    rateLimits: DEFAULT_RATE_LIMITS,
    trustedProxies: configuration.trustedProxies,
    appLinks: configuration.appLinks,
    sessionSecret: configuration.sessionSecret,
    signInProviders: createSignInProviders(configuration),
    appStore:
      appStoreConfiguration && createAppStore({ ...appStoreConfiguration, isOcspEnabled: true }),
    photoStore: createDirectoryPhotoStore(configuration.photoDirectory),
    mealAnalyser,
    analysisTimeoutMs: MEAL_ANALYSIS_TIMEOUT_MS,
  });
  await server.listen({ host: configuration.host, port: configuration.port });

  return {
    close: async () => {
      await server.close();
      await Promise.all([mealAnalyser.close(), database.close()]);
    },
  };
}

await runUntilSignal(startServer);
