import { mapValues, range } from 'es-toolkit';
import { EigenvalueDecomposition, Matrix } from 'ml-matrix';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { OnnxGraph } from './onnx-graph';

/** A row-major matrix. */
export interface FloatMatrix {
  data: Float32Array;
  dims: readonly number[];
}

export interface MatrixSession {
  /** Resolves with the graph's outputs by name. */
  runGraph: (inputs: Record<string, FloatMatrix>) => Promise<Record<string, FloatMatrix>>;
  release: () => Promise<void>;
}

export function getMatrix(matrices: Record<string, FloatMatrix>, name: string): FloatMatrix {
  const matrix = matrices[name];
  if (!matrix) throw new Error(`Missing matrix "${name}"`);
  return matrix;
}

function toFloatMatrix({ data, dims, type }: Tensor): FloatMatrix {
  if (data instanceof Float32Array) return { data, dims };
  throw new Error(`Unsupported output type "${type}": expected float32`);
}

/** Loads `graph` on the calling thread, which avoids copying large matrices to a worker. */
export async function createMatrixSession(graph: OnnxGraph): Promise<MatrixSession> {
  const session = await InferenceSession.create(graph.encodeModel(), { intraOpNumThreads: 1 });
  return {
    runGraph: async (inputs) => {
      const tensors = mapValues(inputs, ({ data, dims }) => new Tensor(data, dims));
      return mapValues(await session.run(tensors), toFloatMatrix);
    },
    release: () => session.release(),
  };
}

export function createMatrix(
  rowCount: number,
  columnCount: number,
  getValue: () => number,
): FloatMatrix {
  return {
    data: new Float32Array(rowCount * columnCount).map(getValue),
    dims: [rowCount, columnCount],
  };
}

export async function multiplyMatrices(
  left: FloatMatrix,
  right: FloatMatrix,
  { transposeLeft = false } = {},
): Promise<FloatMatrix> {
  const graph = new OnnxGraph();
  const inputs = ['left', 'right'].map((name) =>
    graph.addInput(name, [`${name}_rows`, `${name}_columns`]),
  );
  graph.addOutput('product', graph.addNode('Gemm', inputs, { transA: Number(transposeLeft) }));
  const session = await createMatrixSession(graph);
  const outputs = await session.runGraph({ left, right });
  await session.release();
  return getMatrix(outputs, 'product');
}

/** Returns the mean outer product of the rows of `matrix`: their covariance, if they are centred. */
export async function computeSecondMoments(matrix: FloatMatrix): Promise<Matrix> {
  const [rowCount = 0, columnCount = 0] = matrix.dims;
  const { data } = await multiplyMatrices(matrix, matrix, { transposeLeft: true });
  return Matrix.from1DArray(columnCount, columnCount, data).div(rowCount);
}

/**
 * Returns the leading eigenvectors of `covariance` as columns, each divided by its eigenvalue to
 * the `whiteningPower`: 0 keeps the components' variances, and 0.5 makes them equal.
 */
export function computeEigenbasis(
  covariance: Matrix,
  {
    componentCount = covariance.columns,
    whiteningPower,
  }: { componentCount?: number; whiteningPower: number },
): FloatMatrix {
  const { realEigenvalues, eigenvectorMatrix } = new EigenvalueDecomposition(covariance, {
    assumeSymmetric: true,
  });
  // The eigenvalues are in ascending order.
  const basis = eigenvectorMatrix
    .subMatrixColumn(range(covariance.columns - componentCount, covariance.columns))
    .divRowVector(realEigenvalues.slice(-componentCount).map((value) => value ** whiteningPower));
  return { data: Float32Array.from(basis.to1DArray()), dims: [basis.rows, basis.columns] };
}
