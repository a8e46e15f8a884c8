import { range, sumBy } from 'es-toolkit';
import type { PhaseTemplate } from '../content/path-content';

export interface PhaseSpan {
  template: PhaseTemplate;
  startWeekIndex: number;
  weekCount: number;
}

/** Rounds the cumulative shares, so that the spans add up to `weekCount`. */
export function splitIntoPhases(
  templates: readonly PhaseTemplate[],
  weekCount: number,
): PhaseSpan[] {
  const getBoundary = (templateCount: number): number =>
    Math.round(weekCount * sumBy(templates.slice(0, templateCount), ({ weekShare }) => weekShare));
  return templates.map((template, index) => ({
    template,
    startWeekIndex: getBoundary(index),
    weekCount: getBoundary(index + 1) - getBoundary(index),
  }));
}

export function listWeekIndexes({ startWeekIndex, weekCount }: PhaseSpan): number[] {
  return range(startWeekIndex, startWeekIndex + weekCount);
}
