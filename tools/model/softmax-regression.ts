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
import { createMatrix, getMatrix } from './matrices';
import { OnnxGraph } from './onnx-graph';

const MOMENTUM = 0.9;

/** Builds one step of stochastic gradient descent with momentum. */
function buildStepGraph(addFeatures: Layer, options: TrainingOptions): OnnxGraph {
  const graph = new OnnxGraph();
  const { descriptors, targets, learningRate } = addStepInputs(graph);
  const weights = addStateInput(graph, 'weights');
  const velocity = addStateInput(graph, 'velocity');

  const features = appendBiasFeature(graph, addFeatures(graph, descriptors));
  const logits = graph.addNode('MatMul', [features, weights]);
  const logitGradient = addLogitGradient(graph, logits, targets, options);
  const nextVelocity = graph.addNode('Sum', [
    graph.addNode('Gemm', [features, logitGradient], { transA: 1 }),
    graph.addScaled(weights, options.weightDecay),
    graph.addScaled(velocity, MOMENTUM),
  ]);
  const change = graph.addNode('Mul', [nextVelocity, learningRate]);
  graph.addOutput('next_weights', graph.addNode('Sub', [weights, change]));
  graph.addOutput('next_velocity', nextVelocity);
  return graph;
}

/** Returns a linear layer from the output of `addFeatures`, which keeps a row's size, to logits. */
export async function trainSoftmaxRegression(
  samples: readonly Sample[],
  addFeatures: Layer,
  options: TrainingOptions,
): Promise<Layer> {
  const { featureCount, classCount } = getSampleSizes(samples);
  const zeros = createMatrix(featureCount + 1, classCount, () => 0);
  const stepGraph = buildStepGraph(addFeatures, options);
  const state = await runGradientDescent(
    stepGraph,
    { weights: zeros, velocity: zeros },
    samples,
    options,
  );
  return (graph, features) =>
    graph.addNode('MatMul', [
      appendBiasFeature(graph, features),
      graph.addQuantisedMatrix(getMatrix(state, 'weights')),
    ]);
}
