import { API_ERROR_STATUS_CODES } from '@pcos/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/database-errors';
import { ApiError } from './api-error';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  const { statusCode = 500 } = error;
  if (statusCode === API_ERROR_STATUS_CODES.payload_too_large) {
    return new ApiError('payload_too_large', 'The request body exceeds the limit of this route');
  }
  // Fastify's and zod's messages name the field and the rule, and not the value.
  if (statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'Unexpected server error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message } = toApiError(error);
  const statusCode = API_ERROR_STATUS_CODES[code];
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  void reply.code(statusCode).type('application/json').send({ code, message });
}
