import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { applyLayer } from './apply-layer';
import type { TrainingOptions } from './gradient-descent';
import { trainSoftmaxRegression } from './softmax-regression';

const OPTIONS: TrainingOptions = {
  epochCount: 200,
  learningRate: 1,
  weightDecay: 0,
  targetKind: 'all',
  labelSmoothing: 0,
};
const BOTH_CLASSES = [1, 1];
const SECOND_CLASS = [0, 1];

/** Trains on a constant feature and two-class `targets`, and returns the second's probability. */
async function learnProbability(targets: number[][], overrides: Partial<TrainingOptions>) {
  const samples = range(256 / targets.length).flatMap(() =>
    targets.map((target) => ({
      descriptor: Float32Array.of(1),
      target: Float32Array.from(target),
    })),
  );
  const addLogits = await trainSoftmaxRegression(samples, (_, input) => input, {
    ...OPTIONS,
    ...overrides,
  });
  const [output] = await applyLayer(
    (graph, input) => graph.addNode('Softmax', [addLogits(graph, input)]),
    samples,
  );
  return output?.descriptor[1];
}

describe('trainSoftmaxRegression', () => {
  it('shares a target equally among its classes for targetKind all', async () => {
    expect(await learnProbability([BOTH_CLASSES, SECOND_CLASS], { targetKind: 'all' })).toBeCloseTo(
      0.75,
    );
  });

  it('gives a target to the class that other samples support for targetKind any', async () => {
    expect(await learnProbability([BOTH_CLASSES, SECOND_CLASS], { targetKind: 'any' })).toBeCloseTo(
      1,
    );
  });

  it('spreads the labelSmoothing share of a target over all classes', async () => {
    expect(await learnProbability([SECOND_CLASS], { labelSmoothing: 0.2 })).toBeCloseTo(0.9);
  });
});
