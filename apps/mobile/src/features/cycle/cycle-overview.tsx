import {
  getCycleStatus,
  listCycles,
  type Cycle,
  type CycleRecords,
  type CycleStatus,
} from '@pcos/core';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useProfile } from '../../account/profile-context';
import { useRecords } from '../../account/use-records';
import { useToday } from '../../services/use-today';

export interface CycleOverview {
  records: CycleRecords;
  /** Oldest first. */
  cycles: readonly Cycle[];
  status: CycleStatus;
}

const CycleOverviewContext = createContext<CycleOverview | undefined>(undefined);

/** Runs the cycle rules for all screens, and again only when one of their inputs changes. */
export function CycleOverviewProvider({ children }: { children: ReactNode }): ReactNode {
  const periods = useRecords('period');
  const pauses = useRecords('pause');
  const profile = useProfile();
  const today = useToday();
  const overview = useMemo(() => {
    if (periods === undefined || pauses === undefined) return undefined;
    const records = { periods, pauses, profile, today };
    return { records, cycles: listCycles(records), status: getCycleStatus(records) };
  }, [periods, pauses, profile, today]);
  return <CycleOverviewContext value={overview}>{children}</CycleOverviewContext>;
}

/** Returns `undefined` until SQLite answers. */
export function useCycleOverview(): CycleOverview | undefined {
  return use(CycleOverviewContext);
}

/** Returns the input of the cycle rules, or `undefined` until SQLite answers. */
export function useCycleRecords(): CycleRecords | undefined {
  return useCycleOverview()?.records;
}
