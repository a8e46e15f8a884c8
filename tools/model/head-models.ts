import { addDescriptors, addEmbedding, addFeatures, fitStandardisation } from './descriptor-graph';
import { OnnxGraph } from './onnx-graph';
import {
  addLogits,
  trainSoftmaxRegression,
  type FeatureBuilder,
  type Sample,
  type TrainingOptions,
} from './softmax-regression';
import type { TrainingSet } from './training-samples';

const DISH_TRAINING: TrainingOptions = {
  epochCount: 7,
  learningRate: 20,
  weightDecay: 4e-6,
  targetKind: 'all',
};
const PLATE_SCORE_TRAINING: TrainingOptions = {
  epochCount: 4,
  learningRate: 3,
  weightDecay: 1e-4,
  targetKind: 'all',
};
const WINDOW_TRAINING: TrainingOptions = {
  epochCount: 3,
  learningRate: 10,
  weightDecay: 1e-5,
  targetKind: 'any',
};

const SINGLE_FOOD_TARGET = Float32Array.of(1, 0);
const PLATE_TARGET = Float32Array.of(0, 1);

function fitFeatureBuilder(samples: Sample[]): FeatureBuilder {
  const standardisation = fitStandardisation(samples.map(({ descriptor }) => descriptor));
  return (graph, descriptors) => addFeatures(graph, descriptors, standardisation);
}

/** Returns the ONNX model that names a whole photo, scores it as a plate, and embeds it. */
export async function trainDishHead({ dishes, plates }: TrainingSet): Promise<Uint8Array> {
  const dishSamples = dishes.flatMap(({ wholeSamples }) => wholeSamples);
  const plateSamples = plates.flatMap(({ wholeSamples }) => wholeSamples);
  const samples = [...dishSamples, ...plateSamples];
  const buildFeatures = fitFeatureBuilder(samples);
  const labelWeights = await trainSoftmaxRegression(samples, buildFeatures, DISH_TRAINING);
  const plateWeights = await trainSoftmaxRegression(
    [
      ...dishSamples.map(({ descriptor }) => ({ descriptor, target: SINGLE_FOOD_TARGET })),
      ...plateSamples.map(({ descriptor }) => ({ descriptor, target: PLATE_TARGET })),
    ],
    buildFeatures,
    PLATE_SCORE_TRAINING,
  );

  const graph = new OnnxGraph();
  const features = buildFeatures(graph, addDescriptors(graph));
  graph.addOutput('logits', addLogits(graph, features, labelWeights));
  graph.addOutput('plate_logits', addLogits(graph, features, plateWeights));
  graph.addOutput('embedding', addEmbedding(graph, features));
  return graph.encodeModel();
}

/** Returns the ONNX model that names a small window of a photo. */
export async function trainWindowHead({ dishes, plates }: TrainingSet): Promise<Uint8Array> {
  const samples = [...dishes, ...plates].flatMap(({ windowSamples }) => windowSamples);
  const buildFeatures = fitFeatureBuilder(samples);
  const weights = await trainSoftmaxRegression(samples, buildFeatures, WINDOW_TRAINING);

  const graph = new OnnxGraph();
  const features = buildFeatures(graph, addDescriptors(graph));
  graph.addOutput('logits', addLogits(graph, features, weights));
  return graph.encodeModel();
}
