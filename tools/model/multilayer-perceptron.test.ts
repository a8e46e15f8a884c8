import { describe, expect, it } from 'vitest';
import { applyLayer } from './apply-layer';
import { trainMultilayerPerceptron, type PerceptronOptions } from './multilayer-perceptron';

const OPTIONS: PerceptronOptions = {
  epochCount: 200,
  learningRate: 0.01,
  weightDecay: 0,
  targetKind: 'all',
  labelSmoothing: 0,
  componentCount: 2,
  hiddenUnitCount: 32,
  inputNoise: 0.1,
  dropoutRate: 0.1,
};

const EXCLUSIVE_OR_SAMPLES = [
  { descriptor: Float32Array.of(1, 1), target: Float32Array.of(1, 0) },
  { descriptor: Float32Array.of(-1, -1), target: Float32Array.of(1, 0) },
  { descriptor: Float32Array.of(1, -1), target: Float32Array.of(0, 1) },
  { descriptor: Float32Array.of(-1, 1), target: Float32Array.of(0, 1) },
];

async function learnLogits(): Promise<number[][]> {
  const addLogits = await trainMultilayerPerceptron(
    EXCLUSIVE_OR_SAMPLES,
    (_, input) => input,
    OPTIONS,
  );
  const outputs = await applyLayer(addLogits, EXCLUSIVE_OR_SAMPLES);
  return outputs.map(({ descriptor }) => [...descriptor]);
}

describe('trainMultilayerPerceptron', () => {
  it('separates classes that no linear layer can', async () => {
    const logits = await learnLogits();

    expect(logits.map((row) => row.indexOf(Math.max(...row)))).toEqual([0, 0, 1, 1]);
  });

  it('gives the same network for the same samples', async () => {
    expect(await learnLogits()).toEqual(await learnLogits());
  });
});
