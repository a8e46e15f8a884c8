import { mapNutrientKeys, type Nutrients } from '@pcos/core';
import type { Food } from '@pcos/foods';
import { describe, expect, it } from 'vitest';
import { parseFoodDefinitions } from './food-definitions';
import { resolveFoods } from './resolve-foods';

function buildUsdaFood(id: string, nutrients: Partial<Nutrients>): Food {
  const nutrientsPer100G = { ...mapNutrientKeys(() => 0), ...nutrients };
  return {
    id,
    name: id,
    kind: 'usda',
    nutrientsPer100G,
    portions: [{ label: '100 g', grams: 100 }],
  };
}

function resolveRows(...rows: string[]): Nutrients | undefined {
  const csv = ['id,name,portions,ingredients,yield,aliases', ...rows].join('\n');
  const usdaFoods = [
    buildUsdaFood('usda_1', { calories: 100 }),
    buildUsdaFood('usda_2', { calories: 900, fibreG: null }),
  ];
  return resolveFoods(parseFoodDefinitions(csv, 'dish'), usdaFoods)[0]?.nutrientsPer100G;
}

describe('resolveFoods', () => {
  it('weights ingredients by their grams', () => {
    expect(resolveRows('soup,Soup,1 cup:240,usda_1:150 usda_2:50,,')?.calories).toBe(300);
  });

  it('concentrates nutrients by the yield', () => {
    expect(resolveRows('soup,Soup,1 cup:240,usda_1,0.5,')?.calories).toBe(200);
  });

  it('accepts another definition as an ingredient', () => {
    const nutrients = resolveRows('soup,Soup,1 cup:240,stock,,', 'stock,Stock,1 cup:240,usda_2,,');

    expect(nutrients?.calories).toBe(900);
  });

  it('leaves a nutrient unknown when an ingredient lacks it', () => {
    expect(resolveRows('soup,Soup,1 cup:240,usda_1:99 usda_2:1,,')?.fibreG).toBeNull();
  });

  it.each([
    [['soup,Soup,1 cup:240,leek,,'], 'Unknown ingredient: soup > leek'],
    [['soup,Soup,1 cup:240,soup,,'], 'Circular recipe: soup > soup'],
    [['soup,A,1 cup:240,usda_1,,', 'soup,B,1 cup:240,usda_1,,'], 'Duplicate food id "soup"'],
    [['soup,Soup,a cup:240,usda_1,,'], 'Invalid food "soup"'],
    [['soup,Soup,1 cup:240,usda_1:ten,,'], 'Invalid food "soup"'],
  ])('rejects %j', (rows, expectedMessage) => {
    expect(() => resolveRows(...rows)).toThrow(expectedMessage);
  });
});
