import { describe, expect, it } from 'vitest';
import { createTappedItem, selectItems } from './detected-items';
import type { Calibration, Manifest } from './model-files';
import { scorePlateFoods } from './plate-foods';
import { createProbabilities } from './probabilities';

const MANIFEST: Manifest = {
  labels: ['steak', 'broccoli', 'salmon', 'white_fish', 'rice', 'peas', 'non_food'],
  labelGroups: [['salmon', 'white_fish']],
};
const CALIBRATION: Calibration = {
  temperature: 1,
  confidentProbability: 0.7,
  plateScore: 0,
  listedPresence: -1,
  confidentPresence: 2,
};

type Weights = Record<string, number>;

/** A label that `dishWeights` or a window omits has the weight 1. */
function selectItemsFor(dishWeights: Weights, windows: Weights[] = []) {
  const { labels } = MANIFEST;
  const dish = createProbabilities(labels, (label) => dishWeights[label] ?? 1);
  const windowLogits = windows.map((weights) =>
    Float32Array.from(labels, (label) => Math.log(weights[label] ?? 1)),
  );
  return selectItems(dish, scorePlateFoods(MANIFEST, dish, windowLogits), CALIBRATION);
}

describe('selectItems', () => {
  it('gives the four next foods as alternatives, without the non-food label', () => {
    const [item] = selectItemsFor({
      steak: 9,
      non_food: 8,
      peas: 7,
      rice: 6,
      salmon: 5,
      broccoli: 4,
    });

    expect(item?.alternativeFoodIds).toEqual(['peas', 'rice', 'salmon', 'broccoli']);
  });

  it.each([
    [13, false],
    [15, true],
  ])('marks a dish of weight %i against 6 with isConfident %s', (steak, expected) => {
    expect(selectItemsFor({ steak })[0]?.isConfident).toBe(expected);
  });

  it('lists the main food once, then the other foods by presence', () => {
    const items = selectItemsFor({ steak: 3 }, [{ rice: 20 }, { steak: 30 }, { broccoli: 500 }]);

    expect(items.map(({ foodId }) => foodId)).toEqual(['steak', 'broccoli', 'rice']);
  });

  it('omits a food that no window shows clearly', () => {
    const items = selectItemsFor({ steak: 3 }, [{ rice: 2 }]);

    expect(items.map(({ foodId }) => foodId)).toEqual(['steak']);
  });

  it('lists one variant of a food', () => {
    const items = selectItemsFor({ steak: 3 }, [{ salmon: 90 }, { white_fish: 40 }]);

    expect(items.map(({ foodId }) => foodId)).toEqual(['steak', 'salmon']);
  });

  it("takes a further food's alternatives from its own window", () => {
    const items = selectItemsFor({ steak: 3 }, [{ broccoli: 90, peas: 9 }]);

    expect(items[1]?.alternativeFoodIds[0]).toBe('peas');
  });

  it('is confident of the main food of a plate when a window shows it clearly', () => {
    expect(selectItemsFor({ steak: 3 }, [{ steak: 500 }])[0]?.isConfident).toBe(true);
  });
});

describe('createTappedItem', () => {
  it.each([
    [0.85, false],
    [0.9, true],
  ])('marks a food of probability %f with isConfident %s', (rice, expected) => {
    const window = new Map(Object.entries({ rice, peas: 1 - rice }));

    expect(createTappedItem(window, CALIBRATION)).toMatchObject({
      foodId: 'rice',
      isConfident: expected,
    });
  });
});
