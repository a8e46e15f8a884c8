import { hashUserId } from '../../database/deleted-accounts';
import type { Logger } from '../../logging/logger';

const DIGEST_PATTERN = /"deletedAccountDigest":"([0-9a-f]{64})"/;

/** The log outlives a database restore, so it is the record from which deletions are repeated. */
export function logDeletion(logger: Logger, userId: string): void {
  logger.warn({ deletedAccountDigest: hashUserId(userId) }, 'Deleted an account');
}

/** Returns the digest that `logDeletion` wrote in `logLine`, or `undefined` for any other line. */
export function parseDeletionDigest(logLine: string): string | undefined {
  return DIGEST_PATTERN.exec(logLine)?.[1];
}
