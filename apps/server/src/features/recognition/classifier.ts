import { join } from 'node:path';
import type { PhotoPoint } from '@pcos/core';
import { meanBy } from 'es-toolkit';
import { createHeadInputs, type Backbone } from './head-inputs';
import type { ModelRunner } from './inference-pool';
import { MODEL_FILES } from './model-files';
import { createDishViews, createPlateView, type Bitmap } from './photo-views';
import { createWindow, listWindowCentres, WHOLE_VIEW } from './regions';
import { getTensor, splitRows, type TensorValues } from './tensor-values';

export interface DishOutput {
  logits: Float32Array;
  /** The log-odds that the photo shows several foods. */
  plateScore: number;
  embedding: Float32Array;
}

/** Turns photos into the heads' raw outputs. */
export interface Classifier {
  classifyDish: (photo: Bitmap) => Promise<DishOutput>;
  /** Resolves with the logits of each window of a grid over the photo. */
  classifyWindows: (photo: Bitmap) => Promise<Float32Array[]>;
  /** Resolves with the logits of the window around `point`. */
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
  async function runDishHead(view: Bitmap): Promise<TensorValues> {
    return runner.runModel({
      modelFile: join(modelDirectory, MODEL_FILES.dishHead),
      inputs: await createHeadInputs(view, await runBackbone(view), [WHOLE_VIEW]),
      outputNames: ['logits', 'plate_logits', 'embedding'],
    });
  }

  async function runWindowHead(view: Bitmap, centres: PhotoPoint[]): Promise<TensorValues> {
    const windows = centres.map((centre) => createWindow(view, centre));
    return runner.runModel({
      modelFile: join(modelDirectory, MODEL_FILES.windowHead),
      inputs: await createHeadInputs(view, await runBackbone(view), windows),
      outputNames: ['logits'],
    });
  }

  return {
    classifyDish: async (photo) => {
      const outputs = await Promise.all((await createDishViews(photo)).map(runDishHead));
      const [singleLogit = 0, plateLogit = 0] = averageRows(outputs, 'plate_logits');
      return {
        logits: averageRows(outputs, 'logits'),
        plateScore: plateLogit - singleLogit,
        embedding: averageRows(outputs, 'embedding'),
      };
    },
    classifyWindows: async (photo) => {
      const view = await createPlateView(photo);
      const output = await runWindowHead(view, listWindowCentres(view));
      return splitRows(getTensor(output, 'logits'));
    },
    classifyPoint: async (photo, point) => {
      const output = await runWindowHead(await createPlateView(photo), [point]);
      return new Float32Array(getTensor(output, 'logits').data);
    },
  };
}
