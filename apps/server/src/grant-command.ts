import { parseArgs } from 'node:util';
import { z } from 'zod';
import type { Database } from './database/database';
import { MissingUserError } from './database/deleted-accounts';
import { grantEntitlement, grantNameSchema } from './features/entitlements';
import { runCommand } from './run-command';

const USAGE = `--user-id <UUID> --entitlement <${grantNameSchema.options.join('|')}>`;
const argumentsSchema = z.object({ 'user-id': z.uuid(), entitlement: grantNameSchema });

async function runGrantCommand(database: Database): Promise<void> {
  const { values } = parseArgs({
    options: { 'user-id': { type: 'string' }, entitlement: { type: 'string' } },
  });
  const parsedArguments = argumentsSchema.safeParse(values).data;
  if (!parsedArguments) {
    throw new Error(`Invalid arguments ${JSON.stringify(values)}: expected ${USAGE}`);
  }
  const { 'user-id': userId, entitlement } = parsedArguments;

  try {
    await grantEntitlement(database, userId, entitlement);
    console.log(`Granted ${entitlement} to user ${userId}`);
  } catch (error) {
    const isUserMissing = error instanceof MissingUserError;
    throw isUserMissing ? new Error(`Invalid --user-id "${userId}": no such user`) : error;
  }
}

await runCommand(runGrantCommand);
