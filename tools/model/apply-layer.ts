import { chunk, zip } from 'es-toolkit';
import { splitRows, stackRows } from '../../apps/server/src/features/recognition/tensor-values';
import type { Layer, Sample } from './gradient-descent';
import { createMatrixSession, getMatrix } from './matrices';
import { OnnxGraph } from './onnx-graph';

const BATCH_SIZE = 256;

/** Returns `samples` with each descriptor replaced by the output of `addLayer` for it. */
export async function applyLayer(addLayer: Layer, samples: readonly Sample[]): Promise<Sample[]> {
  const graph = new OnnxGraph();
  graph.addOutput('output', addLayer(graph, graph.addInput('input', ['batch', 'features'])));
  const session = await createMatrixSession(graph);
  const results: Sample[] = [];
  for (const batch of chunk(samples, BATCH_SIZE)) {
    const outputs = await session.runGraph({
      input: stackRows(batch.map(({ descriptor }) => descriptor)),
    });
    for (const [descriptor, { target }] of zip(splitRows(getMatrix(outputs, 'output')), batch)) {
      results.push({ descriptor, target });
    }
  }
  await session.release();
  return results;
}
