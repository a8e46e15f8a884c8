import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { fastify } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { createDeletionJobHandlers, registerDeletionRoute } from './features/account-deletion';
import { registerAccountDetailsRoute } from './features/account-export';
import {
  registerSignInRoutes,
  registerSignOutRoute,
  requireSession,
  type AccountDependencies,
} from './features/accounts';
import {
  registerPurchaseRoutes,
  registerStoreNotificationRoute,
  type BillingDependencies,
} from './features/billing';
import { registerContentRoutes } from './features/content';
import { registerDiscoveryRoutes } from './features/discoveries';
import { registerEntitlementRoutes } from './features/entitlements';
import { registerHealthRoutes } from './features/health';
import { createMealJobHandlers, registerMealRoutes, type MealDependencies } from './features/meals';
import {
  registerInviteLinkRoutes,
  registerPartnerRoutes,
  type AppLinks,
} from './features/partners';
import { registerSyncRoutes } from './features/sync';
import { ApiError } from './http/api-error';
import type { App } from './http/app';
import { handleError } from './http/handle-error';
import { createRateLimitHook } from './http/rate-limits';
import { registerOpenApi } from './http/register-open-api';
import { startWorker } from './jobs/start-worker';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** The time to receive a whole request, which allows for a photo on a slow connection. */
const REQUEST_TIMEOUT_MS = 120_000;

export interface ServerDependencies
  extends AccountDependencies, BillingDependencies, MealDependencies {
  /** The addresses or CIDR ranges of proxies whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string[];
  appLinks?: AppLinks;
  /** Registers plugins and routes of the entry point, before those of the API. */
  configureApp?: (app: App) => Promise<void>;
}

function registerSignedInRoutes(app: App, dependencies: ServerDependencies): Promise<void> {
  requireSession(app, dependencies);
  registerSignOutRoute(app, dependencies);
  registerAccountDetailsRoute(app, dependencies);
  registerDeletionRoute(app, dependencies);
  registerSyncRoutes(app, dependencies);
  registerMealRoutes(app, dependencies);
  registerPartnerRoutes(app, dependencies);
  registerDiscoveryRoutes(app, dependencies);
  registerEntitlementRoutes(app, dependencies);
  registerContentRoutes(app, dependencies);
  registerPurchaseRoutes(app, dependencies);
  return Promise.resolve();
}

async function registerApi(app: App, dependencies: ServerDependencies): Promise<void> {
  await app.register(helmet);
  await app.register(rateLimit, { global: false });
  app.addHook(
    'onRequest',
    createRateLimitHook(app, dependencies.rateLimits.requestsPerIpPerMinute),
  );
  await registerOpenApi(app);

  registerHealthRoutes(app, dependencies);
  registerSignInRoutes(app, dependencies);
  registerStoreNotificationRoute(app, dependencies);
  registerInviteLinkRoutes(app, dependencies.appLinks);
  await app.register((scope: App) => registerSignedInRoutes(scope, dependencies));
}

/**
 * Builds the HTTP server and starts its job worker, on a migrated database. Closing the server
 * waits for running requests and jobs; the caller still owns, and closes, the dependencies.
 */
export async function createServer(dependencies: ServerDependencies): Promise<App> {
  const { database, logger, trustedProxies, configureApp } = dependencies;
  const app = fastify({
    loggerInstance: logger,
    trustProxy: trustedProxies ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    // Fastify's own 503 body is not an API error, so requests on open connections are served.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ method }) => {
    throw new ApiError('not_found', `There is no ${method} route at this path`);
  });

  await configureApp?.(app);
  await app.register((scope: App) => registerApi(scope, dependencies));

  const jobHandlers = [
    ...createMealJobHandlers(dependencies),
    ...createDeletionJobHandlers(dependencies),
  ];
  const stopWorker = await startWorker(database.url, jobHandlers, logger);
  app.addHook('onClose', stopWorker);
  return app;
}
