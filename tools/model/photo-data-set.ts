import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { Region } from '../../apps/server/src/features/recognition/regions';

export interface DishPhoto {
  file: string;
  label: string;
}

export interface PlatePhoto {
  file: string;
  labels: string[];
  boxes: { label: string; region: Region }[];
}

/** The dish labels of each plate label that stands for several. */
export type LabelGroups = Map<string, string[]>;

export interface PlateDataSet {
  photos: PlatePhoto[];
  labelGroups: LabelGroups;
}

export interface TrainingSet {
  /** In the order of the heads' outputs. */
  labels: string[];
  dishPhotos: DishPhoto[];
  plates: PlateDataSet;
}

const DISH_PATH_PATTERN = /^([^/\\]+)[/\\][^/\\]+\.jpe?g$/i;
const BOX_PATTERN = /^[^:]+:[\d.-]+(,[\d.-]+){3}$/;

function createListSchema(separator: string): z.ZodType<string[], string> {
  return z.string().transform((text) => text.split(separator).filter(Boolean));
}

const boxSchema = z
  .string()
  .regex(BOX_PATTERN, 'expected label:left,top,right,bottom')
  .transform((text) => {
    const [label = '', ...edges] = text.split(/[:,]/);
    const [left = 0, top = 0, right = 0, bottom = 0] = edges.map(Number);
    return { label, region: { left, top, right, bottom } };
  });

const plateRowSchema = z.object({
  file: z.string(),
  labels: createListSchema(','),
  boxes: createListSchema(';').pipe(z.array(boxSchema)).default([]),
});
const groupRowSchema = z.object({ plate_label: z.string(), dish_labels: createListSchema(',') });

async function readTable<Row>(file: string, rowSchema: z.ZodType<Row>): Promise<Row[]> {
  const options = { columns: true, delimiter: '\t', relaxColumnCount: true, skipEmptyLines: true };
  const result = z.array(rowSchema).safeParse(parse(await readFile(file), options));
  if (!result.success) throw new Error(`Invalid "${file}": ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Lists `<directory>/<label>/*.jpg` in a stable order. */
export async function listDishPhotos(directory: string): Promise<DishPhoto[]> {
  const paths = await readdir(directory, { recursive: true });
  const photos = paths.sort().flatMap((path) => {
    const label = DISH_PATH_PATTERN.exec(path)?.[1];
    return label === undefined ? [] : [{ file: join(directory, path), label }];
  });
  if (photos.length === 0) {
    throw new Error(`Invalid dish directory "${directory}": expected <label>/*.jpg files`);
  }
  return photos;
}

/** Reads `labels.tsv` and `label-groups.tsv` of a directory of plate photos. */
export async function readPlateDataSet(directory: string): Promise<PlateDataSet> {
  const plateRows = await readTable(join(directory, 'labels.tsv'), plateRowSchema);
  const groupRows = await readTable(join(directory, 'label-groups.tsv'), groupRowSchema);
  return {
    photos: plateRows.map((row) => ({ ...row, file: join(directory, row.file) })),
    labelGroups: new Map(groupRows.map((row) => [row.plate_label, row.dish_labels])),
  };
}

export function toDishLabels(plateLabel: string, labelGroups: LabelGroups): string[] {
  return labelGroups.get(plateLabel) ?? [plateLabel];
}

export function toPlateLabel(dishLabel: string, labelGroups: LabelGroups): string {
  return [...labelGroups].find(([, labels]) => labels.includes(dishLabel))?.[0] ?? dishLabel;
}
