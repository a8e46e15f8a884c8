import { mapValues, memoize } from 'es-toolkit';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { TensorValue, TensorValues } from './tensor-values';

export interface InferenceTask {
  modelFile: string;
  inputs: TensorValues;
  outputNames: readonly string[];
}

// The pool supplies the parallelism, so each session has one thread.
const loadSession = memoize((modelFile: string) =>
  InferenceSession.create(modelFile, { intraOpNumThreads: 1 }),
);

function toTensor({ data, dims }: TensorValue): Tensor {
  return data instanceof Float32Array
    ? new Tensor('float32', data, dims)
    : new Tensor('uint8', data, dims);
}

function toTensorValue({ data, dims, type }: Tensor): TensorValue {
  if (data instanceof Float32Array || data instanceof Uint8Array) return { data, dims };
  throw new Error(`Unsupported output type "${type}": expected float32 or uint8`);
}

export default async function runInferenceTask(task: InferenceTask): Promise<TensorValues> {
  const session = await loadSession(task.modelFile);
  const outputs = await session.run(mapValues(task.inputs, toTensor), task.outputNames);
  return mapValues(outputs, toTensorValue);
}
