import { z } from 'zod';
import { databaseUrlSchema, parseVariables } from './configuration';
import { createDatabase, type Database } from './database/database';
import { describeError } from './logging/describe-error';
import { createLogger } from './logging/logger';

const variablesSchema = z.object({ DATABASE_URL: databaseUrlSchema });

/** Runs an operator's command on the database of `DATABASE_URL`. A failure prints one message. */
export async function runCommand(command: (database: Database) => Promise<void>): Promise<void> {
  try {
    const { DATABASE_URL } = parseVariables(variablesSchema, process.env);
    const database = createDatabase(DATABASE_URL, createLogger('warn'));
    await command(database).finally(database.close);
  } catch (error) {
    console.error(describeError(error));
    process.exitCode = 1;
  }
}
