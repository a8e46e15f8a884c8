import { MAX_PHOTO_BYTES, photoPointSchema, regionResponseSchema } from '@pcos/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ERROR_RESPONSES, NO_CONTENT_RESPONSES, type App } from '../../http/app';
import { createRateLimitHook } from '../../http/rate-limits';
import { getCaller } from '../accounts';
import { identifyMealRegion } from './analyse-meal';
import { retryAnalysis } from './analysis-attempts';
import type { MealDependencies } from './meal-dependencies';
import { readMealPhoto, type MealReference } from './meal-photos';
import { uploadMealPhoto } from './upload-meal-photo';

const PHOTO_MEDIA_TYPE = 'image/jpeg';

const paramsSchema = z.object({ mealId: z.uuid().lowercase() });
const photoSchema = z.instanceof(Buffer).meta({ type: 'string', format: 'binary' });

const UPLOAD_PHOTO_SCHEMA = {
  summary: "Store a meal's photo and start its analysis",
  consumes: [PHOTO_MEDIA_TYPE],
  params: paramsSchema,
  body: photoSchema,
  response: NO_CONTENT_RESPONSES,
};

const READ_PHOTO_SCHEMA = {
  summary: "Read a meal's photo",
  params: paramsSchema,
  response: {
    200: { content: { [PHOTO_MEDIA_TYPE]: { schema: photoSchema } } },
    ...ERROR_RESPONSES,
  },
};

const RETRY_ANALYSIS_SCHEMA = {
  summary: 'Retry a failed analysis',
  params: paramsSchema,
  response: NO_CONTENT_RESPONSES,
};

const IDENTIFY_REGION_SCHEMA = {
  summary: "Identify the food at a point of a meal's photo",
  params: paramsSchema,
  body: photoPointSchema,
  response: { 200: regionResponseSchema, ...ERROR_RESPONSES },
};

function getMealReference(request: FastifyRequest<{ Params: { mealId: string } }>): MealReference {
  return { userId: getCaller(request).userId, mealId: request.params.mealId };
}

export function registerMealRoutes(app: App, dependencies: MealDependencies): void {
  const limitAnalyses = createRateLimitHook(
    app,
    dependencies.rateLimits.analysesPerUserPerMinute,
    (request) => getCaller(request).userId,
  );
  app.addContentTypeParser(PHOTO_MEDIA_TYPE, { parseAs: 'buffer' }, (_request, body, done) => {
    done(null, body);
  });

  app.put(
    '/v1/meals/:mealId/photo',
    { schema: UPLOAD_PHOTO_SCHEMA, bodyLimit: MAX_PHOTO_BYTES, onRequest: limitAnalyses },
    async (request, reply) => {
      await uploadMealPhoto(dependencies, getMealReference(request), request.body);
      return reply.code(204).send();
    },
  );

  app.get('/v1/meals/:mealId/photo', { schema: READ_PHOTO_SCHEMA }, async (request, reply) => {
    const photo = await readMealPhoto(dependencies, getMealReference(request));
    return reply.type(PHOTO_MEDIA_TYPE).send(photo);
  });

  app.post(
    '/v1/meals/:mealId/analysis',
    { schema: RETRY_ANALYSIS_SCHEMA, onRequest: limitAnalyses },
    async (request, reply) => {
      await retryAnalysis(dependencies, getMealReference(request));
      return reply.code(204).send();
    },
  );

  app.post(
    '/v1/meals/:mealId/regions',
    { schema: IDENTIFY_REGION_SCHEMA, onRequest: limitAnalyses },
    async (request) => ({
      item: await identifyMealRegion(dependencies, getMealReference(request), request.body),
    }),
  );
}
