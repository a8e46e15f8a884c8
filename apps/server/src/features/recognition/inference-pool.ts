import { extname } from 'node:path';
import { Piscina } from 'piscina';
import type { InferenceTask } from './inference-worker';
import type { TensorValues } from './tensor-values';

export interface ModelRunner {
  runModel: (task: InferenceTask) => Promise<TensorValues>;
}

export interface InferencePool extends ModelRunner {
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
  return { runModel: (task) => pool.run(task), close: () => pool.close() };
}

/**
 * Returns a runner that rejects before and after each task once `signal` is aborted. Piscina does
 * not get the signal, because it would terminate a thread that is inside native code.
 */
export function bindAbortSignal(runner: ModelRunner, signal: AbortSignal): ModelRunner {
  return {
    runModel: async (task) => {
      signal.throwIfAborted();
      const outputs = await runner.runModel(task);
      signal.throwIfAborted();
      return outputs;
    },
  };
}
