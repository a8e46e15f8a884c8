import type { RateLimits } from '@pcos/server';

const MAX_REQUEST_COUNT = 1_000_000;

/** High enough for a test suite or a benchmark that runs from one IP address. */
export const RELAXED_RATE_LIMITS: RateLimits = {
  requestsPerIpPerMinute: MAX_REQUEST_COUNT,
  signInRequestsPerIpPerMinute: MAX_REQUEST_COUNT,
  requestsPerSessionPerMinute: MAX_REQUEST_COUNT,
  analysesPerUserPerMinute: MAX_REQUEST_COUNT,
  emailCodesPerAddressPerHour: MAX_REQUEST_COUNT,
};
