import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both ends are inclusive. */
  drawInteger: (min: number, max: number) => number;
  drawBoolean: (probability: number) => boolean;
  drawElement: <Element>(elements: readonly Element[]) => Element;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  return {
    drawInteger: (min, max) => uniformInt(generator, min, max),
    drawBoolean: (probability) => uniformFloat64(generator) < probability,
    drawElement: (elements) => {
      const element = elements[uniformInt(generator, 0, elements.length - 1)];
      if (element === undefined) throw new Error('Cannot draw from empty elements');
      return element;
    },
  };
}
