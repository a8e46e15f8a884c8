import { clamp, sumBy } from 'es-toolkit';
import { CALORIES_PER_GRAM, sumNutrients, type NutrientAmounts, type Nutrients } from './nutrients';

export const BASE_MEAL_SCORE = 50;
// Sums and portion scaling leave floating-point error that must not cross a threshold.
const COMPARISON_TOLERANCE = 1e-9;

export const SCORE_RULE_NAMES = [
  'high_fibre',
  'high_protein',
  'low_carb_share',
  'high_added_sugar',
  'high_carb_share',
] as const;
export type ScoreRule = (typeof SCORE_RULE_NAMES)[number];

export const SCORE_RULES = {
  high_fibre: { threshold: 8, points: 15 },
  high_protein: { threshold: 20, points: 15 },
  low_carb_share: { threshold: 0.4, points: 10 },
  high_added_sugar: { threshold: 10, points: -20 },
  high_carb_share: { threshold: 0.6, points: -15 },
} as const satisfies Record<ScoreRule, { threshold: number; points: number }>;

export interface ScoreReason {
  rule: ScoreRule;
  points: number;
  /** What the rule measured: grams, or the carbs' share of energy from 0 to 1. */
  value: number;
}

export interface MealScore {
  score: number;
  reasons: ScoreReason[];
}

function isAtLeast(value: number, rule: ScoreRule): boolean {
  return value >= SCORE_RULES[rule].threshold - COMPARISON_TOLERANCE;
}

function isAbove(value: number, rule: ScoreRule): boolean {
  return value > SCORE_RULES[rule].threshold + COMPARISON_TOLERANCE;
}

export function scoreMeal(nutrients: NutrientAmounts): MealScore {
  const { calories, carbsG, proteinG, fibreG, addedSugarG } = nutrients;
  const hasEnergy = calories > 0;
  const carbShare = hasEnergy ? (CALORIES_PER_GRAM.carbs * carbsG) / calories : 0;
  const reasons: ScoreReason[] = [];
  const addReason = (rule: ScoreRule, value: number): void => {
    reasons.push({ rule, value, points: SCORE_RULES[rule].points });
  };

  if (isAtLeast(fibreG, 'high_fibre')) addReason('high_fibre', fibreG);
  if (isAtLeast(proteinG, 'high_protein')) addReason('high_protein', proteinG);
  if (hasEnergy && !isAbove(carbShare, 'low_carb_share')) addReason('low_carb_share', carbShare);
  if (isAbove(addedSugarG, 'high_added_sugar')) addReason('high_added_sugar', addedSugarG);
  if (isAbove(carbShare, 'high_carb_share')) addReason('high_carb_share', carbShare);

  const score = clamp(BASE_MEAL_SCORE + sumBy(reasons, (reason) => reason.points), 0, 100);
  return { score, reasons };
}

/** Scores the sum of `items`. The carb rules apply only when all calories and carbs are known. */
export function scoreMealItems(items: readonly Nutrients[]): MealScore {
  const { amounts, incompleteKeys } = sumNutrients(items);
  const isCarbShareKnown =
    !incompleteKeys.includes('calories') && !incompleteKeys.includes('carbsG');
  return scoreMeal(isCarbShareKnown ? amounts : { ...amounts, calories: 0 });
}

const SUGGESTIONS = [
  { rule: 'high_protein', key: 'proteinG' },
  { rule: 'high_fibre', key: 'fibreG' },
] as const;
export type SuggestedRule = (typeof SUGGESTIONS)[number]['rule'];

/** Returns the rules that adding food would meet. A total with an unknown part suggests nothing. */
export function listSuggestedRules(items: readonly Nutrients[]): SuggestedRule[] {
  const { amounts, incompleteKeys } = sumNutrients(items);
  return SUGGESTIONS.filter(
    ({ rule, key }) => !incompleteKeys.includes(key) && !isAtLeast(amounts[key], rule),
  ).map(({ rule }) => rule);
}
