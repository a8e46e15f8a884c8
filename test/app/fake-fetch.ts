import { API_ERROR_STATUS_CODES, type ApiErrorCode } from '@pcos/core';
import type { Services } from '@pcos/mobile/src/services/services';

/** Receives the parsed JSON body, if any, and returns the response or its JSON body. */
type Handler = (body: unknown) => unknown;

export function createErrorResponse(code: ApiErrorCode): Response {
  return Response.json({ code, message: code }, { status: API_ERROR_STATUS_CODES[code] });
}

/** Answers the routes in `handlers`, keyed as `GET /v1/entitlements`. Any other is offline. */
export function createFakeFetch(handlers: Record<string, Handler> = {}): Services['fetch'] {
  return async (url, { method = 'GET', body }) => {
    const handler = handlers[`${method} ${new URL(url).pathname}`];
    if (handler === undefined) throw new TypeError('Network request failed');
    const result = await handler(typeof body === 'string' ? JSON.parse(body) : undefined);
    return result instanceof Response ? result : Response.json(result ?? null);
  };
}
