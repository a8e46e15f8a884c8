import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';
import { describeError, listStackFrames } from './describe-error';

/** Log an error under the key `err`, whose serializer removes user data. */
export type Logger = FastifyBaseLogger;

function serializeError(error: unknown): object {
  return { message: describeError(error), stack: listStackFrames(error) };
}

/** Writes JSON lines to `destination`, by default the standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
