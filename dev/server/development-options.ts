import { fileURLToPath } from 'node:url';
import { databaseUrlSchema, parseVariables, portSchema } from '@pcos/server';
import { z } from 'zod';
import type { DevelopmentServerOptions } from './development-server';
import { DEFAULT_DATABASE_URL } from './postgres';

const DEFAULT_PHOTO_DIRECTORY = fileURLToPath(new URL('../../.data/photos', import.meta.url));

const variablesSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL),
  PORT: portSchema.default(3000),
  PHOTO_DIRECTORY: z.string().default(DEFAULT_PHOTO_DIRECTORY),
});

export function readDevelopmentOptions(): DevelopmentServerOptions {
  const { DATABASE_URL, PORT, PHOTO_DIRECTORY } = parseVariables(variablesSchema, process.env);
  return { databaseUrl: DATABASE_URL, port: PORT, photoDirectory: PHOTO_DIRECTORY };
}
