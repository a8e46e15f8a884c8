import { randomLcg, randomNormal } from 'd3-random';
import {
  computeEigenbasis,
  computeSecondMoments,
  createMatrix,
  multiplyMatrices,
  type FloatMatrix,
} from './matrices';

const SEED = 1;
const ITERATION_COUNT = 2;
/** Further columns in the searched subspace, which make its leading components more exact. */
const OVERSAMPLING_SHARE = 0.1;
/** Halfway to equal variances, so that the leading components do not dominate. */
const WHITENING_POWER = 0.25;

/**
 * Returns the projection of centred `rows` onto their leading principal components. It uses
 * randomised subspace iteration, because the full covariance is too large to decompose.
 */
export async function fitPrincipalComponents(
  rows: FloatMatrix,
  componentCount: number,
): Promise<FloatMatrix> {
  const [rowCount = 0, featureCount = 0] = rows.dims;
  const subspaceSize = Math.round(componentCount * (1 + OVERSAMPLING_SHARE));
  if (rowCount <= subspaceSize) {
    throw new Error(
      `Too few samples: ${rowCount}, expected over ${subspaceSize} for componentCount ${componentCount}`,
    );
  }
  let subspace = createMatrix(featureCount, subspaceSize, randomNormal.source(randomLcg(SEED))());
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const coordinates = await multiplyMatrices(rows, subspace);
    const columns = await multiplyMatrices(rows, coordinates, { transposeLeft: true });
    const gramMatrix = (await computeSecondMoments(columns)).mul(featureCount);
    // Whitening the columns by their Gram matrix makes them orthonormal.
    subspace = await multiplyMatrices(
      columns,
      computeEigenbasis(gramMatrix, { whiteningPower: 0.5 }),
    );
  }
  const covariance = await computeSecondMoments(await multiplyMatrices(rows, subspace));
  return multiplyMatrices(
    subspace,
    computeEigenbasis(covariance, { componentCount, whiteningPower: WHITENING_POWER }),
  );
}
