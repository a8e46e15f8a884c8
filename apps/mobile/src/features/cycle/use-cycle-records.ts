import type { CycleRecords } from '@pcos/core';
import { useMemo } from 'react';
import { useProfile } from '../../account/profile-context';
import { useRecords } from '../../account/use-records';
import { useToday } from '../../services/use-today';

/** Returns the input of the cycle rules, or `undefined` until SQLite answers. */
export function useCycleRecords(): CycleRecords | undefined {
  const periods = useRecords('period');
  const pauses = useRecords('pause');
  const profile = useProfile();
  const today = useToday();
  return useMemo(
    () => periods && pauses && { periods, pauses, profile, today },
    [periods, pauses, profile, today],
  );
}
