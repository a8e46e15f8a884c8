import { discoveriesResponseSchema } from '@pcos/core';
import { ERROR_RESPONSES, type App } from '../../http/app';
import { getCaller } from '../accounts';
import { readDiscoveries, type DiscoveryDependencies } from './read-discoveries';

export function registerDiscoveryRoutes(app: App, dependencies: DiscoveryDependencies): void {
  app.get(
    '/v1/discoveries',
    {
      schema: {
        summary: "List the user's discoveries, or the first one and a count without an entitlement",
        response: { 200: discoveriesResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => readDiscoveries(dependencies, getCaller(request).userId),
  );
}
