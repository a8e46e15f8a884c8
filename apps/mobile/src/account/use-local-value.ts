import { useQuery, type QueryKey } from '@tanstack/react-query';
import { readLocalValue, writeLocalValue, type LocalValue } from '../storage/local-values';
import { useAccount } from './account-context';
import type { Account } from './open-account';

function createQueryKey({ key }: { key: string }): QueryKey {
  return ['localValue', key];
}

/** Returns `undefined` until SQLite answers. */
export function useLocalValue<Value>(localValue: LocalValue<Value>): Value | undefined {
  const { database } = useAccount();
  return useQuery({
    queryKey: createQueryKey(localValue),
    queryFn: () => database.read((queryable) => readLocalValue(queryable, localValue)),
    throwOnError: true,
  }).data;
}

/** A `value` of `null` restores the default. */
export async function saveLocalValue<Value>(
  { database, queryClient }: Account,
  localValue: LocalValue<Value>,
  value: Value | null,
): Promise<void> {
  const queryKey = createQueryKey(localValue);
  // Shown before it is stored, so that a second change builds on this one.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, value ?? localValue.defaultValue);
  try {
    await database.write((transaction) => writeLocalValue(transaction, localValue, value));
  } catch (error) {
    await queryClient.invalidateQueries({ queryKey });
    throw error;
  }
}
