import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../database/database';
import { ERROR_RESPONSES, type App } from '../../http/app';

export function registerHealthRoutes(app: App, { database }: { database: Database }): void {
  app.get(
    '/health',
    {
      schema: {
        summary: 'Check that the server can query its database',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }), ...ERROR_RESPONSES },
      },
    },
    async () => {
      await database.executor.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  );
}
