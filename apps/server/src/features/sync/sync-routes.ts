import { MAX_SYNC_BODY_BYTES, syncRequestSchema, syncResponseSchema } from '@pcos/core';
import { ERROR_RESPONSES, type App } from '../../http/app';
import { getCaller } from '../accounts';
import { syncRecords, type SyncDependencies } from './sync-records';

export function registerSyncRoutes(app: App, dependencies: SyncDependencies): void {
  app.post(
    '/v1/sync',
    {
      bodyLimit: MAX_SYNC_BODY_BYTES,
      // Stored records were parsed when they were read, so the response is not validated again.
      serializerCompiler: () => (response) => JSON.stringify(response),
      schema: {
        summary: 'Apply mutations and read one page of changes',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema, ...ERROR_RESPONSES },
      },
    },
    (request) => syncRecords(dependencies, getCaller(request), request.body),
  );
}
