import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import { chunk, mapValues, range } from 'es-toolkit';
import { stackRows } from '../../apps/server/src/features/recognition/tensor-values';
import { createMatrixSession, getMatrix, type FloatMatrix } from './matrices';
import type { OnnxGraph } from './onnx-graph';

const BATCH_SIZE = 256;
const SEED = 1;
/** A constant feature whose weights are the biases. */
const BIAS_FEATURE = 0.3;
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
  /** The share of each target that is spread over all classes. */
  labelSmoothing: number;
}

/** Adds a transformation of the rows of `input` to `graph`, and returns its output. */
export type Layer = (graph: OnnxGraph, input: string) => string;

/** The weights and optimiser variables. A step reads each as `name` and outputs `next_<name>`. */
type TrainingState = Record<string, FloatMatrix>;

export function appendBiasFeature(graph: OnnxGraph, features: string): string {
  const padding = graph.addIntegers([0, 0, 0, 1]);
  return graph.addNode('Pad', [features, padding, graph.addScalar(BIAS_FEATURE)]);
}

/** Adds the inputs that `runGradientDescent` supplies besides the state. */
export function addStepInputs(
  graph: OnnxGraph,
): Record<'descriptors' | 'targets' | 'learningRate', string> {
  return {
    descriptors: graph.addInput('descriptors', ['batch', 'features']),
    targets: graph.addInput('targets', ['batch', 'classes']),
    learningRate: graph.addInput('learning_rate', [1]),
  };
}

export function addStateInput(graph: OnnxGraph, name: string): string {
  return graph.addInput(name, [`${name}_rows`, `${name}_columns`]);
}

/** Returns the gradient of a batch's mean cross-entropy with respect to `logits`. */
export function addLogitGradient(
  graph: OnnxGraph,
  logits: string,
  targets: string,
  { targetKind, labelSmoothing }: TrainingOptions,
): string {
  // The floor keeps denormal floats, which are very slow, out of the gradient.
  const probabilities = graph.addNode('Add', [
    graph.addNode('Softmax', [logits]),
    graph.addScalar(MIN_PROBABILITY),
  ]);
  // Maximising the candidates' total probability shares the target as the model already does.
  const weights = targetKind === 'any' ? graph.addNode('Mul', [targets, probabilities]) : targets;
  const shares = graph.addNode('LpNormalization', [weights], { axis: 1, p: 1 });
  const expected = graph.addNode('Add', [
    graph.addScaled(shares, 1 - labelSmoothing),
    graph.addScaled(graph.addNode('ReduceMean', [shares], { axes: [1] }), labelSmoothing),
  ]);
  return graph.addScaled(graph.addNode('Sub', [probabilities, expected]), 1 / BATCH_SIZE);
}

export function getSampleSizes(samples: readonly Sample[]): {
  featureCount: number;
  classCount: number;
} {
  const [sample] = samples;
  if (!sample) throw new Error('Invalid samples: expected at least one');
  return { featureCount: sample.descriptor.length, classCount: sample.target.length };
}

/** Runs `stepGraph` on seeded batches with a cosine learning rate, and returns the last state. */
export async function runGradientDescent(
  stepGraph: OnnxGraph,
  initialState: TrainingState,
  samples: readonly Sample[],
  options: TrainingOptions,
): Promise<TrainingState> {
  const session = await createMatrixSession(stepGraph);
  const shuffle = shuffler(randomLcg(SEED));
  const batches = range(options.epochCount).flatMap(() => chunk(shuffle([...samples]), BATCH_SIZE));

  let state = initialState;
  for (const [step, batch] of batches.entries()) {
    const decay = (1 + Math.cos((Math.PI * step) / batches.length)) / 2;
    const outputs = await session.runGraph({
      ...state,
      descriptors: stackRows(batch.map(({ descriptor }) => descriptor)),
      targets: stackRows(batch.map(({ target }) => target)),
      learning_rate: { data: Float32Array.of(options.learningRate * decay), dims: [1] },
    });
    state = mapValues(state, (_, name) => getMatrix(outputs, `next_${name}`));
  }
  await session.release();
  return state;
}
