import { countBy, mapAsync } from 'es-toolkit';
import { NON_FOOD_LABEL } from '../../apps/server/src/features/recognition/model-files';
import { createTrainingViews } from '../../apps/server/src/features/recognition/photo-views';
import { WHOLE_VIEW } from '../../apps/server/src/features/recognition/regions';
import { getTensor } from '../../apps/server/src/features/recognition/tensor-values';
import { addDescriptors, addEmbedding, fitDescriptorFeatures } from './descriptor-graph';
import type { Sample, TrainingOptions } from './gradient-descent';
import { loadGraph, mapPhotos, type CachedInference } from './model-workspace';
import { trainMultilayerPerceptron, type PerceptronOptions } from './multilayer-perceptron';
import { OnnxGraph } from './onnx-graph';
import type { TrainingSet } from './photo-data-set';
import { trainSoftmaxRegression } from './softmax-regression';
import { addTexture, fitTextureFeatures } from './texture-graph';
import { fitTextureProjection, type TextureProjection } from './texture-projection';
import { createTarget, expandPlateLabels } from './training-targets';

const DESCRIPTOR_TRAINING: PerceptronOptions = {
  epochCount: 22,
  learningRate: 2e-3,
  weightDecay: 0.05,
  targetKind: 'all',
  labelSmoothing: 0.05,
  componentCount: 384,
  hiddenUnitCount: 1024,
  inputNoise: 1,
  dropoutRate: 0.5,
};
const TEXTURE_TRAINING: TrainingOptions = {
  epochCount: 8,
  learningRate: 30,
  weightDecay: 2e-6,
  targetKind: 'all',
  labelSmoothing: 0.1,
};
const PLATE_SCORE_TRAINING: TrainingOptions = {
  epochCount: 7,
  learningRate: 5,
  weightDecay: 1e-5,
  targetKind: 'all',
  labelSmoothing: 0,
};

/** The share of a label's log-frequency in the training set that is subtracted from its logit. */
const PRIOR_CORRECTION = 0.35;

const SINGLE_FOOD_TARGET = Float32Array.of(1, 0);
const PLATE_TARGET = Float32Array.of(0, 1);

interface ViewSample extends Sample {
  texture: Float32Array;
  isPlate: boolean;
}

async function collectViewSamples(
  inference: CachedInference,
  { labels, dishPhotos, plates }: TrainingSet,
  projection: TextureProjection,
): Promise<ViewSample[]> {
  const graph = new OnnxGraph();
  graph.addOutput('descriptor', addDescriptors(graph));
  graph.addOutput('texture', addTexture(graph, projection));
  const runGraph = await loadGraph(inference, graph, ['descriptor', 'texture']);

  const photos = [
    ...dishPhotos.map(({ file, label }) => ({ file, photoLabels: [label], isPlate: false })),
    ...plates.photos.map((photo) => ({
      file: photo.file,
      photoLabels: photo.labels,
      isPlate: true,
    })),
  ];
  const samplesByPhoto = await mapPhotos(photos, async (bitmap, { photoLabels, isPlate }) => {
    const weightedLabels = photoLabels.map((label) => ({ label, weight: 1 }));
    const target = createTarget(
      labels,
      isPlate ? expandPlateLabels(weightedLabels, plates.labelGroups) : weightedLabels,
    );
    return mapAsync(await createTrainingViews(bitmap), async (view) => {
      const outputs = await runGraph(view, [WHOLE_VIEW]);
      const descriptor = new Float32Array(getTensor(outputs, 'descriptor').data);
      const texture = new Float32Array(getTensor(outputs, 'texture').data);
      return { descriptor, texture, target, isPlate };
    });
  });
  return samplesByPhoto.flat();
}

/** Returns logit offsets that favour the foods with few training photos. */
function computePriorOffsets({ labels, dishPhotos }: TrainingSet): Float32Array {
  const photoCounts = countBy(dishPhotos, ({ label }) => label);
  const meanCount = dishPhotos.length / labels.length;
  return Float32Array.from(labels, (label) =>
    label === NON_FOOD_LABEL
      ? 0
      : PRIOR_CORRECTION * Math.log(meanCount / (photoCounts[label] ?? meanCount)),
  );
}

/** Returns the ONNX model that names a whole photo, scores it as a plate, and embeds it. */
export async function trainDishHead(
  inference: CachedInference,
  trainingSet: TrainingSet,
): Promise<Uint8Array> {
  const projection = await fitTextureProjection(inference.runBackbone, trainingSet.dishPhotos);
  const samples = await collectViewSamples(inference, trainingSet, projection);
  const textureSamples = samples.map(({ texture, target }) => ({ descriptor: texture, target }));
  const plateSamples = samples.map(({ descriptor, isPlate }) => ({
    descriptor,
    target: isPlate ? PLATE_TARGET : SINGLE_FOOD_TARGET,
  }));

  const addFeatures = fitDescriptorFeatures(samples);
  const addTextureFeatures = fitTextureFeatures(textureSamples);
  const addDescriptorLogits = await trainMultilayerPerceptron(
    samples,
    addFeatures,
    DESCRIPTOR_TRAINING,
  );
  const addTextureLogits = await trainSoftmaxRegression(
    textureSamples,
    addTextureFeatures,
    TEXTURE_TRAINING,
  );
  const addPlateLogits = await trainSoftmaxRegression(
    plateSamples,
    addFeatures,
    PLATE_SCORE_TRAINING,
  );

  const graph = new OnnxGraph();
  const features = addFeatures(graph, addDescriptors(graph));
  const textureFeatures = addTextureFeatures(graph, addTexture(graph, projection));
  const logits = graph.addNode('Mean', [
    addDescriptorLogits(graph, features),
    addTextureLogits(graph, textureFeatures),
  ]);
  graph.addOutput(
    'logits',
    graph.addNode('Add', [logits, graph.addVector(computePriorOffsets(trainingSet))]),
  );
  graph.addOutput('plate_logits', addPlateLogits(graph, features));
  graph.addOutput('embedding', addEmbedding(graph, features));
  return graph.encodeModel();
}
