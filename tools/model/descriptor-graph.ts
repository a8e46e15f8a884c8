import { mean, sumBy } from 'es-toolkit';
import { COLOUR_BIN_COUNT } from '../../apps/server/src/features/recognition/colour-histograms';
import {
  COLOUR_INPUT_NAME,
  FEATURE_MAPS,
  GRIDS,
} from '../../apps/server/src/features/recognition/head-inputs';
import { computeColumnStatistics } from './column-statistics';
import type { Layer, Sample } from './gradient-descent';
import { DataType, type OnnxGraph } from './onnx-graph';

/**
 * The consecutive parts of a descriptor. Each is standardised, with `deviationFloor` times its
 * mean deviation added to every deviation, and is then scaled to the Euclidean length `norm`.
 */
const BLOCKS = [
  ...FEATURE_MAPS.map(({ channelCount }) => ({
    size: channelCount,
    deviationFloor: 0.1,
    norm: 0.42,
  })),
  { size: COLOUR_BIN_COUNT, deviationFloor: 1, norm: 0.35 },
].map((block, index, blocks) => {
  const start = sumBy(blocks.slice(0, index), ({ size }) => size);
  return { ...block, start, end: start + block.size };
});

const DESCRIPTOR_SIZE = sumBy(BLOCKS, ({ size }) => size);
/** Must divide `DESCRIPTOR_SIZE`. */
const EMBEDDING_SIZE = 576;

/** Adds a head's inputs, and returns the square roots of their averages over each region. */
export function addDescriptors(graph: OnnxGraph): string {
  for (const { weightsName } of GRIDS) {
    graph.addInput(weightsName, ['regions', `${weightsName}_cells`]);
  }
  const averages = FEATURE_MAPS.map(({ name, channelCount, grid }) => {
    graph.addInput(name, [1, `${name}_height`, `${name}_width`, channelCount], DataType.UINT8);
    const cells = graph.addNode('Flatten', [name], { axis: 3 });
    const floatCells = graph.addFloatCast(cells);
    return graph.addNode('MatMul', [grid.weightsName, floatCells]);
  });
  const histograms = graph.addInput(COLOUR_INPUT_NAME, ['regions', COLOUR_BIN_COUNT]);
  return graph.addNode('Sqrt', [graph.addNode('Concat', [...averages, histograms], { axis: 1 })]);
}

/** Fits the transformation to the features that the heads read: centred rows of about unit length. */
export function fitDescriptorFeatures(samples: readonly Sample[]): Layer {
  const { means, deviations } = computeColumnStatistics(
    samples.map(({ descriptor }) => descriptor),
  );
  const scales = BLOCKS.flatMap(({ start, end, deviationFloor }) => {
    const blockDeviations = [...deviations.subarray(start, end)];
    const floor = deviationFloor * mean(blockDeviations);
    return blockDeviations.map((deviation) => deviation + floor);
  });

  return (graph, descriptors) => {
    const centred = graph.addNode('Sub', [descriptors, graph.addVector(means)]);
    const standardised = graph.addNode('Div', [
      centred,
      graph.addVector(Float32Array.from(scales)),
    ]);
    const blocks = BLOCKS.map(({ start, end, norm }) => {
      const bounds = [start, end, 1].map((value) => graph.addIntegers([value]));
      const block = graph.addNode('Slice', [standardised, ...bounds]);
      const unitBlock = graph.addNode('LpNormalization', [block], { axis: 1 });
      return graph.addScaled(unitBlock, norm);
    });
    return graph.addNode('Concat', blocks, { axis: 1 });
  };
}

/**
 * Folds `features` into a short vector that about preserves their dot products. Users' stored photo
 * features hold it, so it must not depend on trained weights.
 */
export function addEmbedding(graph: OnnxGraph, features: string): string {
  const shape = graph.addIntegers([-1, DESCRIPTOR_SIZE / EMBEDDING_SIZE, EMBEDDING_SIZE]);
  const folded = graph.addNode('Reshape', [features, shape]);
  return graph.addNode('ReduceSum', [folded, graph.addIntegers([1])], { keepdims: 0 });
}
