import cors from '@fastify/cors';
import { MEAL_ANALYSIS_TIMEOUT_MS, systemClock } from '@pcos/core';
import {
  CONTENT_DIRECTORY,
  createDatabase,
  createDirectoryPhotoStore,
  createLogger,
  createMealAnalyser,
  createServer,
  createSmtpCodeSender,
  loadCatalogue,
  migrateDatabase,
  seedCatalogue,
  MODEL_DIRECTORY,
  type RunningService,
} from '@pcos/server';
import { seedDemoAccount } from './demo/seed-demo-account';
import { createFakeSignInProviders } from './fake-sign-in';
import { createFakeStore } from './fake-store/fake-store';
import { registerFakeStoreRoutes } from './fake-store/fake-store-routes';
import { createDatabaseIfMissing } from './postgres';
import { RELAXED_RATE_LIMITS } from './rate-limits';
import { servePreview } from './serve-preview';
import { startSmtpServer } from './smtp-server';

/** Constant, so that sessions survive a restart. It protects nothing: anyone can sign in here. */
const SESSION_SECRET = 'development-session-secret-not-for-production';
/** Every interface, so that a phone on the same network can connect. */
const HOST = '0.0.0.0';
const CORS_OPTIONS = {
  methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  exposedHeaders: ['retry-after'],
  maxAge: 3600,
};

export interface DevelopmentServerOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  photoDirectory: string;
  /** An exported browser preview, to serve at the same origin as the API. */
  staticDirectory?: string;
}

export interface DevelopmentServer extends RunningService {
  url: string;
  /** Returns the code most recently emailed to `email`. */
  findEmailCode: (email: string) => string | undefined;
}

/** Starts the real server, with fake Apple and Google sign-in and a local SMTP server. */
export async function startDevelopmentServer(
  options: DevelopmentServerOptions,
): Promise<DevelopmentServer> {
  const { databaseUrl, port, photoDirectory, staticDirectory } = options;
  const logger = createLogger('warn');
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl, logger);
  const database = createDatabase(databaseUrl, logger);
  await seedCatalogue(database, await loadCatalogue(CONTENT_DIRECTORY));
  const mealAnalyser = await createMealAnalyser({ modelDirectory: MODEL_DIRECTORY });
  const fakeStore = await createFakeStore();
  const codesByEmail = new Map<string, string>();
  const smtpServer = await startSmtpServer(({ recipient, code }) => {
    codesByEmail.set(recipient, code);
    console.log(`Sign-in code for ${recipient}: ${code}`);
  });

  const server = await createServer({
    database,
    logger,
    clock: systemClock,
    rateLimits: RELAXED_RATE_LIMITS,
    sessionSecret: SESSION_SECRET,
    signInProviders: {
      ...createFakeSignInProviders((identity) =>
        seedDemoAccount(database, identity, systemClock.getTime()),
      ),
      email: createSmtpCodeSender({ url: smtpServer.url, senderAddress: 'sign-in@example.com' }),
    },
    appStore: fakeStore.appStore,
    photoStore: createDirectoryPhotoStore(photoDirectory),
    mealAnalyser,
    analysisTimeoutMs: MEAL_ANALYSIS_TIMEOUT_MS,
    configureApp: async (app) => {
      await app.register(cors, CORS_OPTIONS);
      registerFakeStoreRoutes(app, fakeStore);
      if (staticDirectory) await servePreview(app, staticDirectory);
    },
  });
  const listeningUrl = new URL(await server.listen({ host: HOST, port }));

  return {
    url: `http://localhost:${listeningUrl.port}`,
    findEmailCode: (email) => codesByEmail.get(email),
    close: async () => {
      await server.close();
      await Promise.all([smtpServer.close(), mealAnalyser.close(), database.close()]);
    },
  };
}
