import { z } from 'zod';
import ruleData from './data/added-sugar-rules.json';
import foodGroups from './data/food-groups.json';
import type { Sr28Food } from './sr28';

const ruleSchema = z.object({
  /** Food groups that the rule covers; every group when absent. */
  groups: z.array(z.enum(Object.values(foodGroups))).optional(),
  /** Tested against the description; every description when absent. */
  pattern: z
    .string()
    .transform((source) => new RegExp(source, 'i'))
    .optional(),
  /** Sugar per 100 g of the unsweetened equivalent. */
  naturalSugarG: z.union([z.number().nonnegative(), z.literal('all')]),
});

const RULES = z.array(ruleSchema).parse(ruleData);

/**
 * Returns grams of added sugar per 100 g: total sugar less the natural sugar of the first matching
 * rule, and 0 when none matches. Returns `null` when that needs a total sugar that SR28 lacks.
 */
export function estimateAddedSugarG(
  food: Pick<Sr28Food, 'group' | 'description' | 'totalSugarG' | 'carbsG'>,
): number | null {
  const rule = RULES.find(
    ({ groups, pattern }) =>
      (groups?.includes(food.group) ?? true) && (pattern?.test(food.description) ?? true),
  );
  if (!rule || rule.naturalSugarG === 'all') return 0;
  if (food.carbsG <= rule.naturalSugarG) return 0;
  if (food.totalSugarG === null) return null;
  // Some rows report more sugar than carbohydrate, because the two were analysed separately.
  return Math.max(0, Math.min(food.totalSugarG, food.carbsG) - rule.naturalSugarG);
}
