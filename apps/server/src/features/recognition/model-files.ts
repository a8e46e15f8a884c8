import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

export const NON_FOOD_LABEL = 'non_food';

export const MODEL_FILES = {
  backbone: 'backbone.onnx',
  dishHead: 'dish-head.onnx',
  settings: 'settings.json',
} as const;

/** The backbone outputs that the heads read, with their channel counts. */
export const FEATURE_MAP_CHANNELS = {
  mixed_6c: 768,
  mixed_6e: 768,
  mixed_7a: 1280,
  mixed_7b: 2048,
  mixed_7c: 2048,
} as const;
export const FEATURE_MAP_NAMES = Object.keys(FEATURE_MAP_CHANNELS);

const modelSettingsSchema = z.object({
  /** In the order of the heads' outputs. Every label but `NON_FOOD_LABEL` is a food ID. */
  labels: z.array(z.string()),
});
export type ModelSettings = z.infer<typeof modelSettingsSchema>;

export async function readModelSettings(modelDirectory: string): Promise<ModelSettings> {
  const file = join(modelDirectory, MODEL_FILES.settings);
  try {
    return modelSettingsSchema.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch (cause) {
    throw new Error(`Invalid modelDirectory "${modelDirectory}": cannot read ${file}`, { cause });
  }
}
