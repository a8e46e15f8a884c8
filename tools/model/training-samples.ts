import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { zip } from 'es-toolkit';
import { createHeadInputs } from '../../apps/server/src/features/recognition/head-inputs';
import { NON_FOOD_LABEL } from '../../apps/server/src/features/recognition/model-files';
import {
  createDishViews,
  createPlateView,
  type Bitmap,
} from '../../apps/server/src/features/recognition/photo-views';
import {
  createWindow,
  listWindowCentres,
  WHOLE_VIEW,
  type Region,
} from '../../apps/server/src/features/recognition/regions';
import { getTensor, splitRows } from '../../apps/server/src/features/recognition/tensor-values';
import { addDescriptors } from './descriptor-graph';
import { CACHE_DIRECTORY, mapPhotos, startCachedInference } from './model-workspace';
import { OnnxGraph } from './onnx-graph';
import { toDishLabels, type DishPhoto, type PlateDataSet, type PlatePhoto } from './photo-data-set';
import type { Sample } from './softmax-regression';
import { listWindowLabels, type WeightedLabel } from './window-targets';

const DISH_WINDOW_CENTRES = [
  { x: 0.4, y: 0.4 },
  { x: 0.6, y: 0.6 },
];
/** One background window in this many is kept. */
const BACKGROUND_WINDOW_INTERVAL = 3;

interface PhotoSamples {
  wholeSamples: Sample[];
  windowSamples: Sample[];
}

interface LabelledRegion {
  region: Region;
  target: Float32Array;
}

export interface TrainingSet {
  dishes: PhotoSamples[];
  plates: PhotoSamples[];
}

interface Sampler {
  sampleRegions: (view: Bitmap, regions: LabelledRegion[]) => Promise<Sample[]>;
  /** Shares the weight of each plate label among its dish labels. */
  createPlateTarget: (plateLabels: WeightedLabel[]) => Float32Array;
}

function createTarget(labels: string[], weightedLabels: WeightedLabel[]): Float32Array {
  const target = new Float32Array(labels.length);
  for (const { label, weight } of weightedLabels) {
    const index = labels.indexOf(label);
    if (index === -1) throw new Error(`Invalid plate label "${label}": no dish photo has it`);
    target[index] = Math.max(target[index] ?? 0, weight);
  }
  return target;
}

async function sampleDish(
  sampler: Sampler,
  bitmap: Bitmap,
  target: Float32Array,
): Promise<PhotoSamples> {
  const samples: PhotoSamples = { wholeSamples: [], windowSamples: [] };
  for (const view of await createDishViews(bitmap)) {
    const regions = [
      WHOLE_VIEW,
      ...DISH_WINDOW_CENTRES.map((centre) => createWindow(view, centre)),
    ];
    const regionSamples = await sampler.sampleRegions(
      view,
      regions.map((region) => ({ region, target })),
    );
    samples.wholeSamples.push(...regionSamples.slice(0, 1));
    samples.windowSamples.push(...regionSamples.slice(1));
  }
  return samples;
}

async function samplePlateWindows(
  sampler: Sampler,
  bitmap: Bitmap,
  { boxes }: PlatePhoto,
): Promise<Sample[]> {
  if (boxes.length === 0) return [];
  const view = await createPlateView(bitmap);
  const windowRegions = listWindowCentres(view)
    .map((centre) => createWindow(view, centre))
    .map((region) => ({ region, labels: listWindowLabels(region, boxes) }))
    .filter(({ labels: [first] }, index) =>
      first?.label === NON_FOOD_LABEL
        ? index % BACKGROUND_WINDOW_INTERVAL === 0
        : first !== undefined,
    );
  const boxRegions = boxes.map(({ label, region }) => ({ region, labels: [{ label, weight: 1 }] }));
  return sampler.sampleRegions(
    view,
    [...windowRegions, ...boxRegions].map(({ region, labels }) => ({
      region,
      target: sampler.createPlateTarget(labels),
    })),
  );
}

async function samplePlate(
  sampler: Sampler,
  bitmap: Bitmap,
  photo: PlatePhoto,
): Promise<PhotoSamples> {
  const target = sampler.createPlateTarget(photo.labels.map((label) => ({ label, weight: 1 })));
  const { wholeSamples } = await sampleDish(sampler, bitmap, target);
  return { wholeSamples, windowSamples: await samplePlateWindows(sampler, bitmap, photo) };
}

/** Returns the samples of each dish photo and each plate, with targets in the order of `labels`. */
export async function collectSamples(
  labels: string[],
  dishPhotos: DishPhoto[],
  { photos: platePhotos, labelGroups }: PlateDataSet,
): Promise<TrainingSet> {
  const { pool, runBackbone } = await startCachedInference();
  const graph = new OnnxGraph();
  graph.addOutput('descriptors', addDescriptors(graph));
  const modelFile = join(CACHE_DIRECTORY, 'descriptors.onnx');
  await writeFile(modelFile, graph.encodeModel());

  const sampler: Sampler = {
    sampleRegions: async (view, regions) => {
      const inputs = await createHeadInputs(
        view,
        await runBackbone(view),
        regions.map(({ region }) => region),
      );
      const outputs = await pool.runModel({ modelFile, inputs, outputNames: ['descriptors'] });
      return zip(splitRows(getTensor(outputs, 'descriptors')), regions).map(
        ([descriptor, { target }]) => ({ descriptor, target }),
      );
    },
    createPlateTarget: (plateLabels) =>
      createTarget(
        labels,
        plateLabels.flatMap(({ label, weight }) => {
          const dishLabels = toDishLabels(label, labelGroups);
          return dishLabels.map((member) => ({
            label: member,
            weight: weight / dishLabels.length,
          }));
        }),
      ),
  };
  const plates = await mapPhotos(platePhotos, (bitmap, photo) =>
    samplePlate(sampler, bitmap, photo),
  );
  const dishes = await mapPhotos(dishPhotos, (bitmap, { label }) =>
    sampleDish(sampler, bitmap, createTarget(labels, [{ label, weight: 1 }])),
  );
  await pool.close();
  return { dishes, plates };
}
