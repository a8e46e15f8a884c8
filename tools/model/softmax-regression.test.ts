import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { BIAS_FEATURE, trainSoftmaxRegression, type TrainingOptions } from './softmax-regression';

/** Trains on a constant feature and two-class `targets`, and returns the second's probability. */
async function learnProbability(targets: number[][], targetKind: TrainingOptions['targetKind']) {
  const samples = range(256 / targets.length).flatMap(() =>
    targets.map((target) => ({
      descriptor: Float32Array.of(1),
      target: Float32Array.from(target),
    })),
  );
  const options = { epochCount: 200, learningRate: 1, weightDecay: 0, targetKind };
  const { data } = await trainSoftmaxRegression(samples, (_, descriptors) => descriptors, options);
  const [firstWeight = 0, secondWeight = 0, firstBias = 0, secondBias = 0] = data;
  const logOdds = secondWeight - firstWeight + BIAS_FEATURE * (secondBias - firstBias);
  return 1 / (1 + Math.exp(-logOdds));
}

const BOTH_CLASSES = [1, 1];
const SECOND_CLASS = [0, 1];

describe('trainSoftmaxRegression', () => {
  it('shares a target equally among its classes for targetKind all', async () => {
    expect(await learnProbability([BOTH_CLASSES, SECOND_CLASS], 'all')).toBeCloseTo(0.75);
  });

  it('gives a target to the class that other samples support for targetKind any', async () => {
    expect(await learnProbability([BOTH_CLASSES, SECOND_CLASS], 'any')).toBeCloseTo(1);
  });
});
