import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import { DatabaseError, Pool, type PoolClient } from 'pg';
import type { Logger } from '../logging/logger';
import { cachePerObject } from './cache-per-object';
import { DatabaseConnectionError, isDatabaseUnavailable } from './database-errors';

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 5000;
const STATEMENT_TIMEOUT_MS = 5000;
/** Enforced by the client, for a database that stops answering. */
const QUERY_TIMEOUT_MS = STATEMENT_TIMEOUT_MS + 1000;
/** Releases the row locks of a server process that stopped inside a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

/** Runs statements, either on the pool or inside one transaction. */
export type Executor = NodePgDatabase;

type TransactionCallback<Result> = (transaction: Executor) => Promise<Result>;

export interface Database {
  url: string;
  /** For single statements outside a transaction. */
  executor: Executor;
  runTransaction: <Result>(callback: TransactionCallback<Result>) => Promise<Result>;
  /** Runs read-only statements that all see the same snapshot. */
  readSnapshot: <Result>(callback: TransactionCallback<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

const getExecutor = cachePerObject((client: Pool | PoolClient): Executor =>
  drizzle({ client, casing: 'snake_case' }),
);

/**
 * Defines a prepared statement for a frequent query. `prepare` runs once per connection, so
 * neither Drizzle nor PostgreSQL parses the statement again.
 */
export function defineStatement<Statement extends object>(
  prepare: (executor: Executor) => Statement,
): (executor: Executor) => Statement {
  return cachePerObject(prepare);
}

function throwConnectionError(error: unknown): never {
  throw new DatabaseConnectionError(error);
}

async function commitTransaction(client: PoolClient): Promise<void> {
  await client.query('commit').catch((error: unknown) => {
    if (error instanceof DatabaseError) throw error;
    throwConnectionError(error);
  });
}

/** Returns whether the connection is reusable after the transaction that `error` ended. */
async function rollBack(client: PoolClient, error: unknown): Promise<boolean> {
  if (isDatabaseUnavailable(error)) return false;
  return client.query('rollback').then(
    () => true,
    () => false,
  );
}

// Drizzle's own `transaction` leaks the connection when BEGIN fails, reuses one whose ROLLBACK
// failed, and creates a new session each time, which discards prepared statements.
async function runOnConnection<Result>(
  pool: Pool,
  beginCommand: string,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(throwConnectionError);
  let isReusable = true;
  try {
    // The connection is pipelined, so BEGIN shares a round trip with the first statement.
    const [, result] = await Promise.all([
      client.query(beginCommand).catch(throwConnectionError),
      callback(getExecutor(client)),
    ]);
    await commitTransaction(client);
    return result;
  } catch (error) {
    isReusable = await rollBack(client, error);
    throw error;
  } finally {
    client.release(!isReusable);
  }
}

export function createDatabase(url: string, logger: Logger): Database {
  const pool = new Pool({
    connectionString: url,
    max: MAX_CONNECTION_COUNT,
    pipeline: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  // Without a listener, losing a connection in use ends the process. Its next query reports it.
  pool.on('connect', (client) => client.on('error', noop));

  return {
    url,
    executor: getExecutor(pool),
    runTransaction: (callback) => runOnConnection(pool, 'begin', callback),
    readSnapshot: (callback) =>
      runOnConnection(pool, 'begin isolation level repeatable read read only', callback),
    close: () => pool.end(),
  };
}
