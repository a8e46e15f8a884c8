import { range } from 'es-toolkit';
import { Matrix } from 'ml-matrix';
import { FINE_GRID } from '../../apps/server/src/features/recognition/head-inputs';
import { computeColumnStatistics } from './column-statistics';
import type { Layer, Sample } from './gradient-descent';
import type { OnnxGraph } from './onnx-graph';
import {
  TEXTURE_COMPONENT_COUNT,
  TEXTURE_MAP_NAME,
  type TextureProjection,
} from './texture-projection';

const SQUARE_ROOT_ITERATION_COUNT = 5;

function addScaledIdentity(graph: OnnxGraph, value: number): string {
  const matrix = Matrix.eye(TEXTURE_COMPONENT_COUNT, TEXTURE_COMPONENT_COUNT, value);
  return graph.addConstant(Float32Array.from(matrix.to1DArray()), [matrix.rows, matrix.columns]);
}

/** Approximates the square root of a covariance matrix, up to scale, by Newton-Schulz iteration. */
function addMatrixSquareRoot(graph: OnnxGraph, matrix: string): string {
  const threeHalves = addScaledIdentity(graph, 1.5);
  let root = graph.addNode('Div', [matrix, graph.addNode('ReduceL2', [matrix])]);
  let inverseRoot = addScaledIdentity(graph, 1);
  for (let iteration = 0; iteration < SQUARE_ROOT_ITERATION_COUNT; iteration++) {
    const product = graph.addNode('MatMul', [inverseRoot, root]);
    const step = graph.addNode('Sub', [threeHalves, graph.addScaled(product, 0.5)]);
    root = graph.addNode('MatMul', [root, step]);
    inverseRoot = graph.addNode('MatMul', [step, inverseRoot]);
  }
  return root;
}

/**
 * Returns one row that records which features occur together in a head's only region: the upper
 * triangle of the square root of their covariance. It reads the inputs that `addDescriptors` adds.
 */
export function addTexture(graph: OnnxGraph, { means, components }: TextureProjection): string {
  const cells = graph.addFloatCast(graph.addNode('Flatten', [TEXTURE_MAP_NAME], { axis: 3 }));
  const centred = graph.addNode('Sub', [graph.addNode('Sqrt', [cells]), graph.addVector(means)]);
  const projected = graph.addNode('MatMul', [centred, graph.addQuantisedMatrix(components)]);
  const weighted = graph.addNode('Mul', [
    graph.addNode('Transpose', [projected]),
    FINE_GRID.weightsName,
  ]);
  const root = addMatrixSquareRoot(graph, graph.addNode('MatMul', [weighted, projected]));
  const upperTriangle = range(TEXTURE_COMPONENT_COUNT ** 2).filter(
    (index) => index % TEXTURE_COMPONENT_COUNT >= Math.floor(index / TEXTURE_COMPONENT_COUNT),
  );
  const row = graph.addNode('Flatten', [root], { axis: 0 });
  return graph.addNode('Gather', [row, graph.addIntegers(upperTriangle)], { axis: 1 });
}

/** Fits the transformation that centres textures and scales them to unit length. */
export function fitTextureFeatures(samples: readonly Sample[]): Layer {
  const { means } = computeColumnStatistics(samples.map(({ descriptor }) => descriptor));
  return (graph, textures) => {
    const centred = graph.addNode('Sub', [textures, graph.addVector(means)]);
    return graph.addNode('LpNormalization', [centred], { axis: 1 });
  };
}
