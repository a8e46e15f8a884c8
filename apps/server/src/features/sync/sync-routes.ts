import { MAX_SYNC_BODY_BYTES, syncRequestSchema, syncResponseSchema } from '@pcos/core';
import { ERROR_RESPONSES, type App } from '../../http/app';
import { checkSession, getCaller } from '../accounts';
import { syncRecords, type SyncDependencies } from './sync-records';

export function registerSyncRoutes(app: App, dependencies: SyncDependencies): void {
  app.post(
    '/v1/sync',
    {
      bodyLimit: MAX_SYNC_BODY_BYTES,
      config: { isSessionCheckDeferred: true },
      attachValidation: true,
      // Stored records were parsed when they were read, so the response is not validated again.
      serializerCompiler: () => (response) => JSON.stringify(response),
      schema: {
        summary: 'Apply mutations and read one page of changes',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const session = getCaller(request);
      if (request.validationError) {
        // As on every other route, a revoked session takes precedence over an invalid body.
        await checkSession(dependencies.database.executor, session);
        throw request.validationError;
      }
      return syncRecords(dependencies, session, request.body);
    },
  );
}
