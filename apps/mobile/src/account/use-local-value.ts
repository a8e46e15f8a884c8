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
  await database.write((transaction) => writeLocalValue(transaction, localValue, value));
  queryClient.setQueryData(createQueryKey(localValue), value ?? localValue.defaultValue);
}
