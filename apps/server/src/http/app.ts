import { apiErrorSchema } from '@pcos/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** A Fastify instance whose routes take zod schemas. */
export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export const ERROR_RESPONSES = { '4xx': apiErrorSchema, '5xx': apiErrorSchema };

export const NO_CONTENT_RESPONSES = { 204: z.undefined().describe('Done'), ...ERROR_RESPONSES };
