import { DrizzleQueryError } from 'drizzle-orm';
import { DatabaseError } from 'pg';

const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/gm;

/**
 * Describes `error` and its causes without user data. Drizzle's messages list the query's
 * parameters and PostgreSQL's can quote a value, so neither is included.
 */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return `Thrown value of type ${typeof error}`;
  if (error instanceof DatabaseError) {
    const { code, table, column, constraint } = error;
    return `PostgreSQL error ${JSON.stringify({ code, table, column, constraint })}`;
  }
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  const message = error instanceof DrizzleQueryError ? 'Query failed' : error.message;
  return error.cause === undefined ? message : `${message}: ${describeError(error.cause)}`;
}

export function listStackFrames(error: unknown): string[] {
  if (!(error instanceof Error) || error.stack === undefined) return [];
  const frames = error.stack.replace(error.message, '').match(STACK_FRAME_PATTERN) ?? [];
  return frames.map((frame) => frame.trim());
}
