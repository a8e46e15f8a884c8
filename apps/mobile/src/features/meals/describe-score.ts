import { SCORE_RULES, type ScoreReason, type ScoreRule, type SuggestedRule } from '@pcos/core';
import type { Formatter } from '../../format/formatter';

const MIN_STEADY_SCORE = 75;
const MIN_FAIRLY_STEADY_SCORE = 60;

export function getScoreHeadline(score: number): string {
  if (score >= MIN_STEADY_SCORE) return 'A steady meal';
  return score >= MIN_FAIRLY_STEADY_SCORE ? 'Fairly steady' : 'One meal of many';
}

export function formatPoints(points: number): string {
  return points > 0 ? `+${points}` : `−${Math.abs(points)}`;
}

export function describeReason({ rule, value }: ScoreReason, { formatNumber }: Formatter): string {
  const grams = `${formatNumber(value)} g`;
  const carbShare = `Carbs are ${formatNumber(value * 100)}% of energy`;
  const texts: Record<ScoreRule, string> = {
    high_fibre: `High in fibre (${grams})`,
    high_protein: `High in protein (${grams})`,
    low_carb_share: carbShare,
    high_added_sugar: `Added sugar (${grams})`,
    high_carb_share: carbShare,
  };
  return texts[rule];
}

export function describeSuggestion(rule: SuggestedRule): string {
  const nutrient = rule === 'high_fibre' ? 'fibre' : 'protein';
  return `Some ${nutrient} would add ${SCORE_RULES[rule].points}`;
}

export function describeRule(rule: ScoreRule): string {
  const { threshold } = SCORE_RULES[rule];
  const percent = Math.round(threshold * 100);
  const texts: Record<ScoreRule, string> = {
    high_fibre: `${threshold} g of fibre or more`,
    high_protein: `${threshold} g of protein or more`,
    low_carb_share: `Carbs up to ${percent}% of energy`,
    high_added_sugar: `Over ${threshold} g of added sugar`,
    high_carb_share: `Carbs over ${percent}% of energy`,
  };
  return texts[rule];
}
