import type { ApiErrorCode } from '@pcos/core';

/** The server answered with an error status. */
export class ApiError extends Error {
  /** The response's error code; `null` when a proxy answered instead of the server. */
  readonly code: string | null;

  constructor(statusCode: number, code: string | null) {
    super(`Request failed with status ${statusCode} and code ${code ?? 'none'}`);
    this.code = code;
  }
}

/** No complete response arrived: no connection, a timeout or an abort. */
export class NetworkError extends Error {}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
