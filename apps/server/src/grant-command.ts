import { parseArgs } from 'node:util';
import { z } from 'zod';
import { databaseUrlSchema, parseVariables } from './configuration';
import { createDatabase } from './database/database';
import { grantEntitlement, grantNameSchema } from './features/entitlements';
import { ApiError } from './http/api-error';
import { describeError } from './logging/describe-error';
import { createLogger } from './logging/logger';

const USAGE = `--user-id <UUID> --entitlement <${grantNameSchema.options.join('|')}>`;
const argumentsSchema = z.object({ 'user-id': z.uuid(), entitlement: grantNameSchema });

async function runGrantCommand(): Promise<void> {
  const { values } = parseArgs({
    options: { 'user-id': { type: 'string' }, entitlement: { type: 'string' } },
  });
  const parsedArguments = argumentsSchema.safeParse(values).data;
  if (!parsedArguments) {
    throw new Error(`Invalid arguments ${JSON.stringify(values)}: expected ${USAGE}`);
  }
  const { 'user-id': userId, entitlement } = parsedArguments;
  const variables = parseVariables(z.object({ DATABASE_URL: databaseUrlSchema }), process.env);

  const database = createDatabase(variables.DATABASE_URL, createLogger('warn'));
  try {
    await grantEntitlement(database, userId, entitlement);
    console.log(`Granted ${entitlement} to user ${userId}`);
  } catch (error) {
    const isUserMissing = error instanceof ApiError && error.code === 'account_deleted';
    throw isUserMissing ? new Error(`Invalid --user-id "${userId}": no such user`) : error;
  } finally {
    await database.close();
  }
}

await runGrantCommand().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
