import type { MealAnalyser } from '@pcos/server';
import { buildDetectedItem } from '../factories';

/** Returns an analyser that sees 150 g of grilled salmon in every photo. */
export function createFakeMealAnalyser(): MealAnalyser {
  return {
    analysePhoto: () =>
      Promise.resolve({
        items: [buildDetectedItem()],
        features: Uint8Array.of(1, 2, 3),
        similarMealId: null,
      }),
    identifyRegion: () => Promise.resolve(buildDetectedItem()),
    close: () => Promise.resolve(),
  };
}
