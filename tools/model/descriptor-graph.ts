import { mean, sumBy } from 'es-toolkit';
import { COLOUR_BIN_COUNT } from '../../apps/server/src/features/recognition/colour-histograms';
import {
  COLOUR_INPUT_NAME,
  FEATURE_MAPS,
  GRIDS,
} from '../../apps/server/src/features/recognition/head-inputs';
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

export interface Standardisation {
  means: Float32Array;
  scales: Float32Array;
}

/** Adds a head's inputs, and returns the square roots of their averages over each region. */
export function addDescriptors(graph: OnnxGraph): string {
  for (const { weightsName } of GRIDS)
    graph.addInput(weightsName, ['regions', `${weightsName}_cells`]);
  const averages = FEATURE_MAPS.map(({ name, channelCount, grid }) => {
    graph.addInput(name, [1, `${name}_height`, `${name}_width`, channelCount], DataType.UINT8);
    const cells = graph.addNode('Flatten', [name], { axis: 3 });
    const floatCells = graph.addNode('Cast', [cells], { to: DataType.FLOAT });
    return graph.addNode('MatMul', [grid.weightsName, floatCells]);
  });
  const histograms = graph.addInput(COLOUR_INPUT_NAME, ['regions', COLOUR_BIN_COUNT]);
  return graph.addNode('Sqrt', [graph.addNode('Concat', [...averages, histograms], { axis: 1 })]);
}

export function fitStandardisation(descriptors: readonly Float32Array[]): Standardisation {
  const sums = new Float64Array(DESCRIPTOR_SIZE);
  const squareSums = new Float64Array(DESCRIPTOR_SIZE);
  for (const descriptor of descriptors) {
    for (let index = 0; index < DESCRIPTOR_SIZE; index++) {
      const value = descriptor[index] ?? 0;
      sums[index] = (sums[index] ?? 0) + value;
      squareSums[index] = (squareSums[index] ?? 0) + value * value;
    }
  }
  const means = Float32Array.from(sums, (total) => total / descriptors.length);
  const deviations = [...means].map((average, index) =>
    Math.sqrt(Math.max(0, (squareSums[index] ?? 0) / descriptors.length - average ** 2)),
  );
  const scales = BLOCKS.flatMap(({ start, end, deviationFloor }) => {
    const blockDeviations = deviations.slice(start, end);
    const floor = deviationFloor * mean(blockDeviations);
    return blockDeviations.map((deviation) => deviation + floor);
  });
  return { means, scales: Float32Array.from(scales) };
}

/** Returns the features that the linear layers read: rows of about unit length. */
export function addFeatures(
  graph: OnnxGraph,
  descriptors: string,
  { means, scales }: Standardisation,
): string {
  const centred = graph.addNode('Sub', [descriptors, graph.addConstant(means, [means.length])]);
  const standardised = graph.addNode('Div', [centred, graph.addConstant(scales, [scales.length])]);
  const blocks = BLOCKS.map(({ start, end, norm }) => {
    const bounds = [start, end, 1].map((value) => graph.addIntegers([value]));
    const block = graph.addNode('Slice', [standardised, ...bounds]);
    const unitBlock = graph.addNode('LpNormalization', [block], { axis: 1 });
    return graph.addNode('Mul', [unitBlock, graph.addScalar(norm)]);
  });
  return graph.addNode('Concat', blocks, { axis: 1 });
}

/** Folds `features` into a short vector that about preserves their dot products. */
export function addEmbedding(graph: OnnxGraph, features: string): string {
  const shape = graph.addIntegers([-1, DESCRIPTOR_SIZE / EMBEDDING_SIZE, EMBEDDING_SIZE]);
  const folded = graph.addNode('Reshape', [features, shape]);
  return graph.addNode('ReduceSum', [folded, graph.addIntegers([1])], { keepdims: 0 });
}
