import { expect, it } from 'vitest';
import { createTimeline } from './routine-timeline';

function buildStep(name: string, seconds: number) {
  return { name, seconds, instruction: 'Move.', easierOption: 'Move less.' };
}

it("repeats a block's steps, with its rest after each except the routine's last", () => {
  const timeline = createTimeline([
    { title: 'Warm-up', roundCount: 1, restSeconds: 0, steps: [buildStep('March', 60)] },
    { title: 'Circuit', roundCount: 2, restSeconds: 10, steps: [buildStep('Squat', 30)] },
  ]);

  expect(timeline).toMatchObject([
    { isRest: false, step: { name: 'March' }, startSeconds: 0, endSeconds: 60 },
    { isRest: false, step: { name: 'Squat' }, roundNumber: 1, startSeconds: 60, endSeconds: 90 },
    { isRest: true, step: { name: 'Squat' }, roundNumber: 2, startSeconds: 90, endSeconds: 100 },
    { isRest: false, step: { name: 'Squat' }, roundNumber: 2, startSeconds: 100, endSeconds: 130 },
  ]);
});
