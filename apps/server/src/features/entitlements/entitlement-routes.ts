import { entitlementsResponseSchema, type Clock } from '@pcos/core';
import type { Database } from '../../database/database';
import { ERROR_RESPONSES, type App } from '../../http/app';
import { getCaller } from '../accounts';
import { readEntitlements } from './read-entitlements';

interface EntitlementDependencies {
  database: Database;
  clock: Clock;
}

export function registerEntitlementRoutes(
  app: App,
  { database, clock }: EntitlementDependencies,
): void {
  app.get(
    '/v1/entitlements',
    {
      schema: {
        summary: "List the user's entitlements",
        response: { 200: entitlementsResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => {
      const { userId } = getCaller(request);
      return readEntitlements({ executor: database.executor, userId }, clock.getTime());
    },
  );
}
