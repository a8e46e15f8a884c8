import { getLastLoggedBleedingDate } from '../cycle/bleeding';
import type { Period } from '../cycle/period';
import { doPeriodsOverlap, findOverlappingPeriod } from '../cycle/period-editing';
import { countDaysBetween } from '../time/calendar-date';

/** A start from memory, such as the Onboarding answer, can be several days from the logged one. */
const MAX_START_DIFFERENCE_DAYS = 7;

export interface PlannedPeriod {
  /** `duplicate` and `conflict` write nothing. A conflict differs from a stored period. */
  outcome: 'added' | 'merged' | 'duplicate' | 'conflict';
  /** The period to store, or the imported one when nothing is written. */
  period: Period;
}

function isSameBleed(stored: Period, imported: Period): boolean {
  if (doPeriodsOverlap(stored, imported)) return true;
  const differenceDays = Math.abs(countDaysBetween(stored.startDate, imported.startDate));
  const hasOpenPeriod = stored.endDate === null || imported.endDate === null;
  return hasOpenPeriod && differenceDays <= MAX_START_DIFFERENCE_DAYS;
}

function hasSameDates(first: Period, second: Period): boolean {
  return (
    first.startDate === second.startDate &&
    getLastLoggedBleedingDate(first) === getLastLoggedBleedingDate(second) &&
    first.endDate === second.endDate
  );
}

/** Returns the open period `stored`, widened to the days of both. It keeps what the user entered. */
function completePeriod(stored: Period, imported: Period): Period {
  const startDate = stored.startDate < imported.startDate ? stored.startDate : imported.startDate;
  const storedLastDate = getLastLoggedBleedingDate(stored);
  const importedLastDate = getLastLoggedBleedingDate(imported);
  const lastDate = storedLastDate > importedLastDate ? storedLastDate : importedLastDate;
  const isEnded = imported.endDate === lastDate;
  return {
    ...stored,
    startDate,
    endDate: isEnded ? lastDate : null,
    lastBleedingDate: isEnded || lastDate === startDate ? null : lastDate,
    flow: stored.flow ?? imported.flow,
    isCycleExcluded: stored.isCycleExcluded || imported.isCycleExcluded,
    note: stored.note || imported.note,
  };
}

function planPeriod(imported: Period, stored: Period[], added: Period[]): PlannedPeriod {
  const conflict = { outcome: 'conflict', period: imported } as const;
  const duplicate = { outcome: 'duplicate', period: imported } as const;
  const matches = stored.filter((period) => isSameBleed(period, imported));
  const [match] = matches;
  if (!match) {
    return findOverlappingPeriod(added, imported)
      ? conflict
      : { outcome: 'added', period: imported };
  }
  if (matches.some((period) => hasSameDates(period, imported))) return duplicate;
  if (matches.some((period) => period.endDate !== null)) return conflict;

  const period = completePeriod(match, imported);
  if (hasSameDates(period, match)) return duplicate;
  return findOverlappingPeriod([...stored, ...added], period)
    ? conflict
    : { outcome: 'merged', period };
}

/** Decides each imported period. A stored period changes only while it has no end. */
export function planPeriods(
  importedPeriods: readonly Period[],
  storedPeriods: readonly Period[],
): PlannedPeriod[] {
  let stored = [...storedPeriods];
  const added: Period[] = [];
  return importedPeriods.map((imported) => {
    const planned = planPeriod(imported, stored, added);
    const { outcome, period } = planned;
    if (outcome === 'added') added.push(period);
    if (outcome === 'merged')
      stored = stored.map((other) => (other.id === period.id ? period : other));
    return planned;
  });
}
