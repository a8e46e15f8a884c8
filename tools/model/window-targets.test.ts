import { describe, expect, it } from 'vitest';
import { listWindowLabels } from './window-targets';

function buildSquare(start: number, end: number) {
  return { left: start, top: start, right: end, bottom: end };
}

const BOXES = [
  { label: 'rice', region: buildSquare(0, 0.5) },
  { label: 'peas', region: buildSquare(0, 0.125) },
];

describe('listWindowLabels', () => {
  it('weighs the smaller of two overlapping boxes more', () => {
    expect(listWindowLabels(buildSquare(0, 0.25), BOXES)).toEqual([
      { label: 'rice', weight: 4 },
      { label: 'peas', weight: 64 },
    ]);
  });

  it('labels a window outside every box as non-food', () => {
    expect(listWindowLabels(buildSquare(0.7, 0.9), BOXES)).toEqual([
      { label: 'non_food', weight: 1 },
    ]);
  });

  it("gives no label to a window on a box's edge", () => {
    expect(listWindowLabels(buildSquare(0.4, 0.6), BOXES)).toEqual([]);
  });
});
