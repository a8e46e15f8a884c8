import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

export const NON_FOOD_LABEL = 'non_food';

export const MODEL_FILES = {
  backbone: 'backbone.onnx',
  dishHead: 'dish-head.onnx',
  windowHead: 'window-head.onnx',
  manifest: 'manifest.json',
  calibration: 'calibration.json',
} as const;

const manifestSchema = z.object({
  /** In the order of the heads' outputs. Every label but `NON_FOOD_LABEL` is a food ID. */
  labels: z.array(z.string()),
  /** Sets of labels that are variants of one food, of which a plate lists at most one. */
  labelGroups: z.array(z.array(z.string())),
});
export type Manifest = z.infer<typeof manifestSchema>;

const calibrationSchema = z.object({
  /** Divides the dish head's logits. */
  temperature: z.number().positive(),
  /** The probability from which a dish is confident. */
  confidentProbability: z.number(),
  /** The plate score from which a photo is searched for further foods. */
  plateScore: z.number(),
  /** The presence scores from which a further food is listed, and it or a tap is confident. */
  listedPresence: z.number(),
  confidentPresence: z.number(),
});
export type Calibration = z.infer<typeof calibrationSchema>;

async function readJsonFile<Value>(file: string, schema: z.ZodType<Value>): Promise<Value> {
  try {
    return schema.parse(JSON.parse(await readFile(file, 'utf8')));
  } catch (cause) {
    throw new Error(`Invalid modelDirectory: "${file}" is missing or malformed`, { cause });
  }
}

export function readManifest(modelDirectory: string): Promise<Manifest> {
  return readJsonFile(join(modelDirectory, MODEL_FILES.manifest), manifestSchema);
}

export function readCalibration(modelDirectory: string): Promise<Calibration> {
  return readJsonFile(join(modelDirectory, MODEL_FILES.calibration), calibrationSchema);
}
