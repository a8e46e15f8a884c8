import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import { chunk, range } from 'es-toolkit';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { stackRows } from '../../apps/server/src/features/recognition/tensor-values';
import { OnnxGraph } from './onnx-graph';

const BATCH_SIZE = 256;
const MOMENTUM = 0.9;
const SEED = 1;
/** A constant feature whose weights are the biases. */
export const BIAS_FEATURE = 0.3;
const MIN_PROBABILITY = 1e-9;

export interface Sample {
  descriptor: Float32Array;
  /** A non-negative weight for each class. */
  target: Float32Array;
}

export interface TrainingOptions {
  epochCount: number;
  learningRate: number;
  weightDecay: number;
  /** Whether a target lists classes that are all present, or candidates of which any one is. */
  targetKind: 'all' | 'any';
}

/** Adds the fixed transformation from descriptors to as many features. */
export type FeatureBuilder = (graph: OnnxGraph, descriptors: string) => string;

/** Row-major, with a row for each feature and a last row for the biases. */
export interface Weights {
  data: Float32Array;
  dims: number[];
}

function appendBiasFeature(graph: OnnxGraph, features: string): string {
  const padding = graph.addIntegers([0, 0, 0, 1]);
  return graph.addNode('Pad', [features, padding, graph.addScalar(BIAS_FEATURE)]);
}

export function addLogits(graph: OnnxGraph, features: string, { data, dims }: Weights): string {
  return graph.addNode('MatMul', [
    appendBiasFeature(graph, features),
    graph.addConstant(data, dims),
  ]);
}

/** Builds one step of stochastic gradient descent with momentum on the cross-entropy. */
function buildStepModel(addFeatures: FeatureBuilder, options: TrainingOptions): Uint8Array {
  const graph = new OnnxGraph();
  const scale = (value: string, factor: number): string =>
    graph.addNode('Mul', [value, graph.addScalar(factor)]);
  const descriptors = graph.addInput('descriptors', ['batch', 'features']);
  const targets = graph.addInput('targets', ['batch', 'classes']);
  const weights = graph.addInput('weights', ['rows', 'classes']);
  const velocity = graph.addInput('velocity', ['rows', 'classes']);
  const learningRate = graph.addInput('learning_rate', [1]);

  const features = appendBiasFeature(graph, addFeatures(graph, descriptors));
  const predictions = graph.addNode('Softmax', [graph.addNode('MatMul', [features, weights])]);
  // The floor keeps denormal floats, which are very slow, out of the gradient.
  const probabilities = graph.addNode('Add', [predictions, graph.addScalar(MIN_PROBABILITY)]);
  // Maximising the candidates' total probability shares the target as the model already does.
  const shares =
    options.targetKind === 'any' ? graph.addNode('Mul', [targets, probabilities]) : targets;
  const expected = graph.addNode('LpNormalization', [shares], { axis: 1, p: 1 });
  const errors = scale(graph.addNode('Sub', [probabilities, expected]), 1 / BATCH_SIZE);
  const nextVelocity = graph.addNode('Sum', [
    graph.addNode('Gemm', [features, errors], { transA: 1 }),
    scale(weights, options.weightDecay),
    scale(velocity, MOMENTUM),
  ]);
  const change = graph.addNode('Mul', [nextVelocity, learningRate]);
  graph.addOutput('next_weights', graph.addNode('Sub', [weights, change]));
  graph.addOutput('next_velocity', nextVelocity);
  return graph.encodeModel();
}

function toBatchTensor(rows: Float32Array[]): Tensor {
  const { data, dims } = stackRows(rows);
  return new Tensor(data, dims);
}

/** Trains with a cosine learning rate. The same samples give the same weights. */
export async function trainSoftmaxRegression(
  samples: readonly Sample[],
  addFeatures: FeatureBuilder,
  options: TrainingOptions,
): Promise<Weights> {
  const [firstSample] = samples;
  if (!firstSample) throw new Error('Invalid samples: expected at least one');
  const dims = [firstSample.descriptor.length + 1, firstSample.target.length];
  const model = buildStepModel(addFeatures, options);
  const session = await InferenceSession.create(model, { intraOpNumThreads: 1 });
  const shuffle = shuffler(randomLcg(SEED));
  const batches = range(options.epochCount).flatMap(() => chunk(shuffle([...samples]), BATCH_SIZE));

  const parameterCount = (firstSample.descriptor.length + 1) * firstSample.target.length;
  let weights: Tensor = new Tensor(new Float32Array(parameterCount), dims);
  let velocity = weights;
  for (const [step, batch] of batches.entries()) {
    const decay = (1 + Math.cos((Math.PI * step) / batches.length)) / 2;
    const outputs = await session.run({
      descriptors: toBatchTensor(batch.map(({ descriptor }) => descriptor)),
      targets: toBatchTensor(batch.map(({ target }) => target)),
      learning_rate: new Tensor(Float32Array.of(options.learningRate * decay)),
      weights,
      velocity,
    });
    weights = outputs.next_weights ?? weights;
    velocity = outputs.next_velocity ?? velocity;
  }
  await session.release();
  if (!(weights.data instanceof Float32Array)) throw new Error('Expected float32 weights');
  return { data: weights.data, dims };
}
