import {
  contentQuerySchema,
  contentResponseSchema,
  getContentAccess,
  restrictCatalogue,
  type Clock,
} from '@pcos/core';
import type { Database } from '../../database/database';
import { ERROR_RESPONSES, type App } from '../../http/app';
import { getCaller } from '../accounts';
import { readEntitlements } from '../entitlements';
import { readCatalogue, readCatalogueHash } from './stored-catalogue';

interface ContentDependencies {
  database: Database;
  clock: Clock;
}

export function registerContentRoutes(app: App, { database, clock }: ContentDependencies): void {
  app.get(
    '/v1/content',
    {
      schema: {
        summary: "Get the content that the user's entitlements cover, unless `version` is current",
        querystring: contentQuerySchema,
        response: { 200: contentResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) =>
      database.readSnapshot(async (executor) => {
        const { userId } = getCaller(request);
        const { entitlements } = await readEntitlements({ executor, userId }, clock.getTime());
        const access = getContentAccess(entitlements);
        const version = `${access}-${await readCatalogueHash(executor)}`;
        if (version === request.query.version) return { version, catalogue: null };
        return { version, catalogue: restrictCatalogue(await readCatalogue(executor), access) };
      }),
  );
}
