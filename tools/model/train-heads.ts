import { readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chunk, limitAsync, mean, range, shuffle, uniq } from 'es-toolkit';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import { createInferencePool } from '../../apps/server/src/features/recognition/inference-pool';
import {
  FEATURE_MAP_CHANNELS,
  MODEL_FILES,
} from '../../apps/server/src/features/recognition/model-files';
import {
  createDishView,
  decodePhoto,
} from '../../apps/server/src/features/recognition/photo-views';
import { getFloats } from '../../apps/server/src/features/recognition/tensor-values';
import { createFeatureMapLoader } from './feature-map-cache';
import { computeColumnStatistics, stackRows } from './matrix';
import { DataType, OnnxGraph } from './onnx-graph';
import { listDishPhotos } from './photo-data-set';

const MODEL_DIRECTORY = 'apps/server/models';
const CACHE_DIRECTORY = '.cache/model';
const EPOCH_COUNT = 12;
const BATCH_SIZE = 256;

function addDescriptor(graph: OnnxGraph): string {
  const parts = Object.entries(FEATURE_MAP_CHANNELS).map(([name, channelCount]) => {
    const input = graph.addInput(name, [1, 'h' + name, 'w' + name, channelCount], DataType.UINT8);
    const map = graph.addNode('Cast', [input], { to: DataType.FLOAT });
    return graph.addNode('Sqrt', [
      graph.addNode('ReduceMean', [map], { axes: [1, 2], keepdims: 0 }),
    ]);
  });
  return graph.addNode('Concat', parts, { axis: 1 });
}

async function trainWeights(
  rows: Float32Array[],
  labelIndexes: number[],
  labelCount: number,
): Promise<Float32Array> {
  const dims = [rows[0]?.length ?? 0, labelCount];
  const graph = new OnnxGraph();
  const inputs = graph.addInput('inputs', ['batch', 'features']);
  const logits = graph.addNode('MatMul', [inputs, graph.addInput('weights', dims)]);
  const errors = graph.addNode('Sub', [
    graph.addNode('Softmax', [logits]),
    graph.addInput('targets', ['batch', labelCount]),
  ]);
  graph.addOutput('gradient', graph.addNode('Gemm', [inputs, errors], { transA: 1 }));
  const session = await InferenceSession.create(graph.encodeModel(), { intraOpNumThreads: 1 });
  const weights = new Float32Array((dims[0] ?? 0) * labelCount);
  const velocity = weights.slice();
  const batches = range(EPOCH_COUNT).flatMap(() => chunk(shuffle(range(rows.length)), BATCH_SIZE));
  for (const [step, batch] of batches.entries()) {
    const targets = new Float32Array(batch.length * labelCount);
    batch.forEach(
      (rowIndex, index) => (targets[index * labelCount + (labelIndexes[rowIndex] ?? 0)] = 1),
    );
    const outputs = await session.run({
      inputs: new Tensor(stackRows(batch.flatMap((index) => rows[index] ?? [])).data, [
        batch.length,
        dims[0] ?? 0,
      ]),
      targets: new Tensor(targets, [batch.length, labelCount]),
      weights: new Tensor(weights, dims),
    });
    const gradient = outputs.gradient?.data;
    if (!(gradient instanceof Float32Array)) throw new Error('Missing float32 tensor "gradient"');
    const learningRate = 0.002 * (1 + Math.cos((Math.PI * step) / batches.length));
    for (let index = 0; index < weights.length; index++) {
      const weight = weights[index] ?? 0;
      const change =
        0.9 * (velocity[index] ?? 0) + (gradient[index] ?? 0) / BATCH_SIZE + 0.04 * weight;
      velocity[index] = change;
      weights[index] = weight - learningRate * change;
    }
  }
  return weights;
}

const { values } = parseArgs({ options: { 'dish-directory': { type: 'string' } } });
if (values['dish-directory'] === undefined) throw new Error('Missing --dish-directory');
const photos = await listDishPhotos(values['dish-directory']);
const labels = uniq(photos.map(({ label }) => label));
const pool = createInferencePool(availableParallelism());
const loadFeatureMaps = await createFeatureMapLoader(
  pool,
  join(MODEL_DIRECTORY, MODEL_FILES.backbone),
  CACHE_DIRECTORY,
);
const graph = new OnnxGraph();
const descriptor = addDescriptor(graph);
graph.addOutput('descriptor', descriptor);
const modelFile = join(CACHE_DIRECTORY, 'descriptor.onnx');
await writeFile(modelFile, graph.encodeModel());
const describePhoto = limitAsync(async (file: string) => {
  const inputs = await loadFeatureMaps(
    await createDishView(await decodePhoto(await readFile(file))),
  );
  return getFloats(
    await pool.runModel({ modelFile, inputs, outputNames: ['descriptor'] }),
    'descriptor',
  );
}, 8);
const rows = await Promise.all(photos.map(({ file }) => describePhoto(file)));
await pool.close();

const { means, deviations } = computeColumnStatistics(rows);
const deviationFloor = 0.1 * mean([...deviations]);
const scales = deviations.map((deviation) => deviation + deviationFloor);
const weights = await trainWeights(
  rows.map((row) =>
    row.map((value, index) => (value - (means[index] ?? 0)) / (scales[index] ?? 1)),
  ),
  photos.map(({ label }) => labels.indexOf(label)),
  labels.length,
);
const centred = graph.addNode('Sub', [descriptor, graph.addConstant(means, [means.length])]);
const standardised = graph.addNode('Div', [centred, graph.addConstant(scales, [scales.length])]);
graph.addOutput(
  'logits',
  graph.addNode('MatMul', [
    standardised,
    graph.addConstant(weights, [means.length, labels.length]),
  ]),
);
await writeFile(join(MODEL_DIRECTORY, MODEL_FILES.dishHead), graph.encodeModel());
await writeFile(join(MODEL_DIRECTORY, MODEL_FILES.settings), JSON.stringify({ labels }, null, 2));
