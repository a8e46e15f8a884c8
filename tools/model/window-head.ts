import { mapAsync, range, zip } from 'es-toolkit';
import { NON_FOOD_LABEL } from '../../apps/server/src/features/recognition/model-files';
import {
  createTrainingViews,
  createPlateView,
  type Bitmap,
} from '../../apps/server/src/features/recognition/photo-views';
import {
  createWindow,
  getCentre,
  listWindowCentres,
  type Region,
} from '../../apps/server/src/features/recognition/regions';
import { getTensor, splitRows } from '../../apps/server/src/features/recognition/tensor-values';
import { addDescriptors, fitDescriptorFeatures } from './descriptor-graph';
import type { Sample } from './gradient-descent';
import { loadGraph, mapPhotos, type CachedInference } from './model-workspace';
import { trainMultilayerPerceptron, type PerceptronOptions } from './multilayer-perceptron';
import { OnnxGraph } from './onnx-graph';
import type { PlatePhoto, TrainingSet } from './photo-data-set';
import { createTarget, expandPlateLabels } from './training-targets';
import { listWindowLabels, type WeightedLabel } from './window-targets';

const WINDOW_TRAINING: PerceptronOptions = {
  epochCount: 7,
  learningRate: 2e-3,
  weightDecay: 0.05,
  targetKind: 'any',
  labelSmoothing: 0,
  componentCount: 384,
  hiddenUnitCount: 1024,
  inputNoise: 0.7,
  dropoutRate: 0.3,
};

const DISH_WINDOW_CENTRES = [
  { x: 0.4, y: 0.4 },
  { x: 0.6, y: 0.6 },
];
/** One background window in this many is kept. */
const BACKGROUND_WINDOW_INTERVAL = 3;
/** A box's label is certain, unlike a window's, so each box gives this many samples. */
const BOX_SAMPLE_COUNT = 3;

interface LabelledRegion {
  region: Region;
  weightedLabels: WeightedLabel[];
}

function listDishRegions(view: Bitmap, label: string): LabelledRegion[] {
  return DISH_WINDOW_CENTRES.map((centre) => ({
    region: createWindow(view, centre),
    weightedLabels: [{ label, weight: 1 }],
  }));
}

function listPlateRegions(view: Bitmap, boxes: PlatePhoto['boxes']): LabelledRegion[] {
  const windows = listWindowCentres(view)
    .map((centre) => createWindow(view, centre))
    .map((region) => ({ region, weightedLabels: listWindowLabels(region, boxes) }))
    .filter(({ weightedLabels: [first] }, index) =>
      first?.label === NON_FOOD_LABEL
        ? index % BACKGROUND_WINDOW_INTERVAL === 0
        : first !== undefined,
    );
  const boxRegions = boxes.flatMap(({ label, region }) =>
    [...range(BOX_SAMPLE_COUNT).map(() => region), createWindow(view, getCentre(region))].map(
      (boxRegion) => ({ region: boxRegion, weightedLabels: [{ label, weight: 1 }] }),
    ),
  );
  return [...windows, ...boxRegions];
}

async function collectWindowSamples(
  inference: CachedInference,
  { labels, dishPhotos, plates }: TrainingSet,
): Promise<Sample[]> {
  const graph = new OnnxGraph();
  graph.addOutput('descriptors', addDescriptors(graph));
  const runGraph = await loadGraph(inference, graph, ['descriptors']);

  async function sampleRegions(view: Bitmap, regions: LabelledRegion[]): Promise<Sample[]> {
    const outputs = await runGraph(
      view,
      regions.map(({ region }) => region),
    );
    return zip(splitRows(getTensor(outputs, 'descriptors')), regions).map(
      ([descriptor, { weightedLabels }]) => ({
        descriptor,
        target: createTarget(labels, weightedLabels),
      }),
    );
  }

  const dishSamples = await mapPhotos(dishPhotos, async (bitmap, { label }) =>
    mapAsync(await createTrainingViews(bitmap), (view) =>
      sampleRegions(view, listDishRegions(view, label)),
    ),
  );
  const platesWithBoxes = plates.photos.filter(({ boxes }) => boxes.length > 0);
  const plateSamples = await mapPhotos(platesWithBoxes, async (bitmap, { boxes }) => {
    const view = await createPlateView(bitmap);
    const regions = listPlateRegions(view, boxes).map(({ region, weightedLabels }) => ({
      region,
      weightedLabels: expandPlateLabels(weightedLabels, plates.labelGroups),
    }));
    return sampleRegions(view, regions);
  });
  return [...dishSamples.flat(2), ...plateSamples.flat()];
}

/** Returns the ONNX model that names a small window of a photo. */
export async function trainWindowHead(
  inference: CachedInference,
  trainingSet: TrainingSet,
): Promise<Uint8Array> {
  const samples = await collectWindowSamples(inference, trainingSet);
  const addFeatures = fitDescriptorFeatures(samples);
  const addLogits = await trainMultilayerPerceptron(samples, addFeatures, WINDOW_TRAINING);

  const graph = new OnnxGraph();
  graph.addOutput('logits', addLogits(graph, addFeatures(graph, addDescriptors(graph))));
  return graph.encodeModel();
}
