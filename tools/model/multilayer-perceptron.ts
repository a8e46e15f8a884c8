import { randomLcg, randomNormal } from 'd3-random';
import { stackRows } from '../../apps/server/src/features/recognition/tensor-values';
import { applyLayer } from './apply-layer';
import {
  addLogitGradient,
  addStateInput,
  addStepInputs,
  appendBiasFeature,
  getSampleSizes,
  runGradientDescent,
  type Layer,
  type Sample,
  type TrainingOptions,
} from './gradient-descent';
import { createMatrix, getMatrix, type FloatMatrix } from './matrices';
import { OnnxGraph } from './onnx-graph';
import { fitPrincipalComponents } from './principal-components';
import { selectEvenly } from './select-evenly';

const SEED = 1;
const MAX_PROJECTION_SAMPLE_COUNT = 14_000;
const ADAM = { meanDecay: 0.9, squareDecay: 0.99, epsilon: 1e-8 };

export interface PerceptronOptions extends TrainingOptions {
  /** The number of principal components that the hidden layer reads. */
  componentCount: number;
  hiddenUnitCount: number;
  /** The standard deviation of the noise added in training to components of mean square 1. */
  inputNoise: number;
  dropoutRate: number;
}

function addMovingAverage(graph: OnnxGraph, name: string, value: string, decay: number): string {
  const average = graph.addNode('Add', [
    graph.addScaled(addStateInput(graph, name), decay),
    graph.addScaled(value, 1 - decay),
  ]);
  graph.addOutput(`next_${name}`, average);
  return average;
}

/** Adds an AdamW update of the state input `name`. */
function addAdamUpdate(
  graph: OnnxGraph,
  { name, gradient, learningRate }: Record<'name' | 'gradient' | 'learningRate', string>,
  weightDecay: number,
): void {
  const square = graph.addNode('Mul', [gradient, gradient]);
  const mean = addMovingAverage(graph, `${name}_mean`, gradient, ADAM.meanDecay);
  const meanSquare = addMovingAverage(graph, `${name}_square`, square, ADAM.squareDecay);
  const divisor = graph.addNode('Add', [
    graph.addNode('Sqrt', [meanSquare]),
    graph.addScalar(ADAM.epsilon),
  ]);
  const direction = graph.addNode('Add', [
    graph.addNode('Div', [mean, divisor]),
    graph.addScaled(name, weightDecay),
  ]);
  const change = graph.addNode('Mul', [direction, learningRate]);
  graph.addOutput(`next_${name}`, graph.addNode('Sub', [name, change]));
}

function createAdamState(name: string, weights: FloatMatrix): Record<string, FloatMatrix> {
  const zeros = { data: new Float32Array(weights.data.length), dims: weights.dims };
  return { [name]: weights, [`${name}_mean`]: zeros, [`${name}_square`]: zeros };
}

/** Returns the derivative of a rectified linear unit with dropout: 0, or the dropout's rescaling. */
function addActivationSlopes(graph: OnnxGraph, sums: string, dropoutRate: number): string {
  const draws = graph.addNode('RandomUniformLike', [sums], { seed: { float: SEED } });
  const isActive = graph.addNode('And', [
    graph.addNode('Greater', [sums, graph.addScalar(0)]),
    graph.addNode('Greater', [draws, graph.addScalar(dropoutRate)]),
  ]);
  return graph.addScaled(graph.addFloatCast(isActive), 1 / (1 - dropoutRate));
}

function buildStepGraph(options: PerceptronOptions): OnnxGraph {
  const graph = new OnnxGraph();
  const { descriptors, targets, learningRate } = addStepInputs(graph);
  const hiddenWeights = addStateInput(graph, 'hidden');
  const outputWeights = addStateInput(graph, 'output');

  const noise = graph.addNode('RandomNormalLike', [descriptors], { seed: { float: SEED } });
  const inputs = appendBiasFeature(
    graph,
    graph.addNode('Add', [descriptors, graph.addScaled(noise, options.inputNoise)]),
  );
  const sums = graph.addNode('MatMul', [inputs, hiddenWeights]);
  const slopes = addActivationSlopes(graph, sums, options.dropoutRate);
  const activations = graph.addNode('Mul', [sums, slopes]);
  const logits = graph.addNode('MatMul', [activations, outputWeights]);

  const logitGradient = addLogitGradient(graph, logits, targets, options);
  const activationGradient = graph.addNode('Gemm', [logitGradient, outputWeights], { transB: 1 });
  const sumGradient = graph.addNode('Mul', [activationGradient, slopes]);
  const gradients = {
    [hiddenWeights]: graph.addNode('Gemm', [inputs, sumGradient], { transA: 1 }),
    [outputWeights]: graph.addNode('Gemm', [activations, logitGradient], { transA: 1 }),
  };
  for (const [name, gradient] of Object.entries(gradients)) {
    addAdamUpdate(graph, { name, gradient, learningRate }, options.weightDecay);
  }
  return graph;
}

/** Returns a layer from features to their principal components, scaled to a mean square of 1. */
async function fitProjection(
  samples: readonly Sample[],
  addFeatures: Layer,
  componentCount: number,
): Promise<Layer> {
  const featureSamples = await applyLayer(
    addFeatures,
    selectEvenly(samples, MAX_PROJECTION_SAMPLE_COUNT),
  );
  const projection = await fitPrincipalComponents(
    stackRows(featureSamples.map(({ descriptor }) => descriptor)),
    componentCount,
  );
  return (graph, features) => {
    const components = graph.addNode('MatMul', [features, graph.addQuantisedMatrix(projection)]);
    const unitComponents = graph.addNode('LpNormalization', [components], { axis: 1 });
    return graph.addScaled(unitComponents, Math.sqrt(componentCount));
  };
}

/** Returns a network with one hidden layer, from the centred output of `addFeatures` to logits. */
export async function trainMultilayerPerceptron(
  samples: readonly Sample[],
  addFeatures: Layer,
  options: PerceptronOptions,
): Promise<Layer> {
  const { componentCount, hiddenUnitCount } = options;
  const addComponents = await fitProjection(samples, addFeatures, componentCount);
  const componentSamples = await applyLayer(
    (graph, descriptors) => addComponents(graph, addFeatures(graph, descriptors)),
    samples,
  );
  const drawWeight = randomNormal.source(randomLcg(SEED))(0, componentCount ** -0.5);
  const initialState = {
    ...createAdamState('hidden', createMatrix(componentCount + 1, hiddenUnitCount, drawWeight)),
    ...createAdamState(
      'output',
      createMatrix(hiddenUnitCount, getSampleSizes(samples).classCount, () => 0),
    ),
  };
  const state = await runGradientDescent(
    buildStepGraph(options),
    initialState,
    componentSamples,
    options,
  );

  return (graph, features) => {
    const inputs = appendBiasFeature(graph, addComponents(graph, features));
    const sums = graph.addNode('MatMul', [
      inputs,
      graph.addQuantisedMatrix(getMatrix(state, 'hidden')),
    ]);
    const activations = graph.addNode('Relu', [sums]);
    return graph.addNode('MatMul', [
      activations,
      graph.addQuantisedMatrix(getMatrix(state, 'output')),
    ]);
  };
}
