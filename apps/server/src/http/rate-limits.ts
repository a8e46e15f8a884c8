import type { FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error';
import type { App } from './app';

const RATE_LIMIT_WINDOW_MS = 60_000;

export interface RateLimits {
  /** High, because mobile carriers put many users behind one IP address. */
  requestsPerIpPerMinute: number;
  signInRequestsPerIpPerMinute: number;
  /** A phone polls 240 times a minute while it waits for an analysis. */
  requestsPerSessionPerMinute: number;
  /** Uploads, retries and region requests, each of which runs the model. */
  analysesPerUserPerMinute: number;
  emailCodesPerAddressPerHour: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  requestsPerIpPerMinute: 12_000,
  signInRequestsPerIpPerMinute: 30,
  requestsPerSessionPerMinute: 1200,
  analysesPerUserPerMinute: 60,
  emailCodesPerAddressPerHour: 5,
};

type RateLimitHook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

/** Returns an `onRequest` hook with its own counters. Without `getKey`, it counts per IP address. */
export function createRateLimitHook(
  app: App,
  maxPerMinute: number,
  getKey?: (request: FastifyRequest) => string,
): RateLimitHook {
  const countRequest = app.createRateLimit({
    max: maxPerMinute,
    timeWindow: RATE_LIMIT_WINDOW_MS,
    ...(getKey && { keyGenerator: getKey }),
  });
  return async (request, reply) => {
    const limit = await countRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    void reply.header('retry-after', limit.ttlInSeconds);
    throw new ApiError('rate_limited', `Exceeded the limit of ${maxPerMinute} requests a minute`);
  };
}
