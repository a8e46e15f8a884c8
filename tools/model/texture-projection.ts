import { groupBy } from 'es-toolkit';
import { Matrix } from 'ml-matrix';
import { FINE_GRID, type Backbone } from '../../apps/server/src/features/recognition/head-inputs';
import {
  createTrainingViews,
  type Bitmap,
} from '../../apps/server/src/features/recognition/photo-views';
import {
  computePoolingWeights,
  WHOLE_VIEW,
} from '../../apps/server/src/features/recognition/regions';
import {
  getTensor,
  splitRows,
  stackRows,
} from '../../apps/server/src/features/recognition/tensor-values';
import { computeColumnStatistics } from './column-statistics';
import {
  computeEigenbasis,
  computeSecondMoments,
  multiplyMatrices,
  type FloatMatrix,
} from './matrices';
import { mapPhotos } from './model-workspace';
import type { DishPhoto } from './photo-data-set';
import { selectEvenly } from './select-evenly';

export const TEXTURE_MAP_NAME = 'mixed_6e';
export const TEXTURE_COMPONENT_COUNT = 112;
const MAX_PHOTO_COUNT = 3200;
const MAX_CELLS_PER_PHOTO = 15;

/** Maps the square roots of a cell's channels to the components that best separate the labels. */
export interface TextureProjection {
  means: Float32Array;
  /** Channels by components. */
  components: FloatMatrix;
}

interface PhotoCells {
  cells: Float32Array[];
  /** The average of all the photo's cells, weighted towards its centre. */
  averageCell: Float32Array;
}

async function readPhotoCells(runBackbone: Backbone, bitmap: Bitmap): Promise<PhotoCells> {
  const [view] = await createTrainingViews(bitmap);
  const { data, dims } = getTensor(await runBackbone(view), TEXTURE_MAP_NAME);
  const [, height = 0, width = 0, channelCount = 0] = dims;
  const cells = {
    data: new Float32Array(data).map(Math.sqrt),
    dims: [height * width, channelCount],
  };
  const weights = computePoolingWeights({ width, height }, FINE_GRID.inset, WHOLE_VIEW);
  return {
    cells: selectEvenly(splitRows(cells), MAX_CELLS_PER_PHOTO),
    averageCell: (await multiplyMatrices(stackRows([weights]), cells)).data,
  };
}

function centreRows(rows: Float32Array[]): FloatMatrix {
  const { means } = computeColumnStatistics(rows);
  return stackRows(rows.map((row) => row.map((value, index) => value - (means[index] ?? 0))));
}

/** Fits a linear discriminant analysis, with the cells' covariance shrunk towards the identity. */
export async function fitTextureProjection(
  runBackbone: Backbone,
  dishPhotos: DishPhoto[],
): Promise<TextureProjection> {
  const photos = await mapPhotos(
    selectEvenly(dishPhotos, MAX_PHOTO_COUNT),
    async (bitmap, { label }) => ({
      label,
      ...(await readPhotoCells(runBackbone, bitmap)),
    }),
  );
  const cells = photos.flatMap((photo) => photo.cells);
  const covariance = await computeSecondMoments(centreRows(cells));
  const meanVariance = covariance.trace() / covariance.rows;
  const shrunkCovariance = Matrix.eye(covariance.rows, covariance.rows, meanVariance).add(
    covariance,
  );
  const whitening = computeEigenbasis(shrunkCovariance, { whiteningPower: 0.5 });

  const labelMeans = Object.values(groupBy(photos, ({ label }) => label)).map(
    (labelPhotos) =>
      computeColumnStatistics(labelPhotos.map(({ averageCell }) => averageCell)).means,
  );
  const labelCovariance = await computeSecondMoments(
    await multiplyMatrices(centreRows(labelMeans), whitening),
  );
  const directions = computeEigenbasis(labelCovariance, {
    componentCount: TEXTURE_COMPONENT_COUNT,
    whiteningPower: 0,
  });
  return {
    means: computeColumnStatistics(cells).means,
    components: await multiplyMatrices(whitening, directions),
  };
}
