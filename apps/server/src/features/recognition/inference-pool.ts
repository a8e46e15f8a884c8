import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { InferenceTask } from './inference-worker';
import type { TensorValues } from './tensor-values';

export interface InferencePool {
  runModel: (task: InferenceTask) => Promise<TensorValues>;
  close: () => Promise<void>;
}

/** Runs ONNX models on worker threads, because onnxruntime-node blocks the thread that calls it. */
export function createInferencePool(threadCount: number): InferencePool {
  // The worker is a sibling of this module, both as source and as a bundle's entry point.
  const extension = extname(import.meta.url);
  const pool = new Piscina<InferenceTask, TensorValues>({
    filename: new URL(`./inference-worker${extension}`, import.meta.url).href,
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: threadCount,
    maxThreads: threadCount,
  });
  // Tasks get no abort signal: Piscina would terminate a thread that is inside native code.
  return { runModel: (task) => pool.run(task), close: () => pool.close() };
}
