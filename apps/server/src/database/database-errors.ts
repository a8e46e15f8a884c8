import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

/** SQLSTATE prefixes of conditions that do not depend on the statement. */
const UNAVAILABLE_CODE_PREFIXES = [
  '08', // connection exception
  '25006', // read-only transaction, during a failover
  '25P03', // idle-in-transaction timeout
  '28', // invalid authorization
  '3D', // unknown database
  '40', // deadlock or serialization failure
  '53', // insufficient resources
  '55', // lock timeout, or connections not allowed
  '57', // statement timeout or shutdown
  '58', // I/O error
];

/** SQLSTATE prefixes of conditions that the same values would cause again. */
const INVALID_DATA_CODE_PREFIXES = [
  '22', // data exception
  '23', // constraint violation
  '54', // program limit exceeded
];

export class DatabaseConnectionError extends Error {
  constructor(cause: unknown) {
    super('Could not connect to PostgreSQL', { cause });
  }
}

/** Returns the error that PostgreSQL itself reported for a query, if `error` is one. */
export function findPostgresError(error: unknown): DatabaseError | null {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof DatabaseError ? cause : null;
}

function hasCodePrefix(error: DatabaseError, prefixes: string[]): boolean {
  return prefixes.some((prefix) => error.code?.startsWith(prefix));
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const postgresError = findPostgresError(error);
  if (postgresError) return hasCodePrefix(postgresError, UNAVAILABLE_CODE_PREFIXES);
  // A query that failed without an answer from PostgreSQL timed out or lost its connection.
  return error instanceof DrizzleQueryError || error instanceof DatabaseConnectionError;
}

export function isInvalidData(error: unknown): boolean {
  const postgresError = findPostgresError(error);
  return postgresError !== null && hasCodePrefix(postgresError, INVALID_DATA_CODE_PREFIXES);
}
