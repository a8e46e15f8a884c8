import { join } from 'node:path';
import type { PhotoPoint } from '@pcos/core';
import { meanBy } from 'es-toolkit';
import { createHeadInputs, type Backbone } from './head-inputs';
import type { ModelRunner } from './inference-pool';
import { MODEL_FILES } from './model-files';
import { createDishViews, createPlateView, cropAroundPoint, type Bitmap } from './photo-views';
import { createWindow, listWindowCentres, WHOLE_VIEW } from './regions';
import { getTensor, splitRows, type TensorValues } from './tensor-values';

/** The window head's share of a dish's logits, and the windows that it reads for them. */
const WINDOW_SHARE = 1 / 3;
const CENTRAL_POSITIONS = [0.3, 0.5, 0.7];
const CENTRAL_POINTS = CENTRAL_POSITIONS.flatMap((y) => CENTRAL_POSITIONS.map((x) => ({ x, y })));

interface AnalysedView {
  view: Bitmap;
  featureMaps: TensorValues;
}

export interface DishOutput {
  logits: Float32Array;
  /** The dish head's alone. To the window head, a bare plate or table is non-food too. */
  wholeLogits: Float32Array;
  /** The log-odds that the photo shows several foods. */
  plateScore: number;
  embedding: Float32Array;
}

/** Turns photos into the heads' raw outputs. */
export interface Classifier {
  classifyDish: (photo: Bitmap) => Promise<DishOutput>;
  /** Resolves with the logits of each window of a grid over the photo. */
  classifyWindows: (photo: Bitmap) => Promise<Float32Array[]>;
  /** Resolves with the mean of both heads' logits for a crop around `point`. */
  classifyPoint: (photo: Bitmap, point: PhotoPoint) => Promise<Float32Array>;
}

/** Returns the mean of the rows of the tensor `name` over all `outputs`. */
function averageRows(outputs: TensorValues[], name: string): Float32Array {
  const rows = outputs.flatMap((output) => splitRows(getTensor(output, name)));
  return Float32Array.from(rows[0] ?? [], (_, index) => meanBy(rows, (row) => row[index] ?? 0));
}

export function createClassifier(
  runner: ModelRunner,
  runBackbone: Backbone,
  modelDirectory: string,
): Classifier {
  async function analyseView(view: Bitmap): Promise<AnalysedView> {
    return { view, featureMaps: await runBackbone(view) };
  }

  async function runDishHead({ view, featureMaps }: AnalysedView): Promise<TensorValues> {
    return runner.runModel({
      modelFile: join(modelDirectory, MODEL_FILES.dishHead),
      inputs: await createHeadInputs(view, featureMaps, [WHOLE_VIEW]),
      outputNames: ['logits', 'plate_logits', 'embedding'],
    });
  }

  async function runWindowHead(
    { view, featureMaps }: AnalysedView,
    centres: PhotoPoint[],
  ): Promise<TensorValues> {
    const windows = centres.map((centre) => createWindow(view, centre));
    return runner.runModel({
      modelFile: join(modelDirectory, MODEL_FILES.windowHead),
      inputs: await createHeadInputs(view, featureMaps, windows),
      outputNames: ['logits'],
    });
  }

  return {
    classifyDish: async (photo) => {
      const views = await Promise.all((await createDishViews(photo)).map(analyseView));
      const outputs = await Promise.all(views.map(runDishHead));
      const windowOutputs = await Promise.all(
        views.map((view) => runWindowHead(view, CENTRAL_POINTS)),
      );
      const wholeLogits = averageRows(outputs, 'logits');
      const windowLogits = averageRows(windowOutputs, 'logits');
      const [singleLogit = 0, plateLogit = 0] = averageRows(outputs, 'plate_logits');
      return {
        wholeLogits,
        logits: wholeLogits.map(
          (logit, index) => (1 - WINDOW_SHARE) * logit + WINDOW_SHARE * (windowLogits[index] ?? 0),
        ),
        plateScore: plateLogit - singleLogit,
        embedding: averageRows(outputs, 'embedding'),
      };
    },
    classifyWindows: async (photo) => {
      const view = await createPlateView(photo);
      const output = await runWindowHead(await analyseView(view), listWindowCentres(view));
      return splitRows(getTensor(output, 'logits'));
    },
    classifyPoint: async (photo, point) => {
      const { crop, pointInCrop } = await cropAroundPoint(photo, point);
      const [view, mirroredView] = await createDishViews(crop);
      const outputs = await Promise.all([
        analyseView(view).then((analysedView) => runWindowHead(analysedView, [pointInCrop])),
        analyseView(mirroredView).then(runDishHead),
      ]);
      return averageRows(outputs, 'logits');
    },
  };
}
