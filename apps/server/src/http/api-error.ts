import type { ApiErrorCode } from '@pcos/core';

/** An error that becomes an HTTP response. `message` is sent, so it holds no user data. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
