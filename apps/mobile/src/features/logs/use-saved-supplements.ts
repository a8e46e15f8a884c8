import type { Supplement } from '@pcos/core';
import { sortBy } from 'es-toolkit';
import { useRecords } from '../../account/use-records';

/** Returns the saved list by name, or `undefined` until SQLite answers. */
export function useSavedSupplements(): Supplement[] | undefined {
  const supplements = useRecords('supplement');
  return supplements && sortBy(supplements, [({ name }) => name.toLowerCase(), 'id']);
}
