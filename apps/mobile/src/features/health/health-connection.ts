import type { HealthSample } from '@pcos/core';
import { z } from 'zod';
import type { LocalValue } from '../../storage/local-values';

export const HEALTH_SOURCE_NAMES: Record<HealthSample['source'], string> = {
  apple_health: 'Apple Health',
  health_connect: 'Health Connect',
};

const connectionSchema = z.object({
  /** `null` until the first import has finished. */
  importedAt: z.int().nullable(),
  anchors: z.object({ weight: z.string().nullable(), workout: z.string().nullable() }),
  /** Whether any read since the last full import had data. On iOS a refusal reads as empty. */
  hasData: z.boolean(),
});
export type HealthConnection = z.infer<typeof connectionSchema>;

export const NEW_CONNECTION: HealthConnection = {
  importedAt: null,
  anchors: { weight: null, workout: null },
  hasData: false,
};

/** `null` while this phone is not connected. */
export const HEALTH_CONNECTION: LocalValue<HealthConnection | null> = {
  key: 'healthConnection',
  schema: connectionSchema,
  defaultValue: null,
};
