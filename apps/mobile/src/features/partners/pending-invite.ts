import { useQuery } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect } from 'react';
import type { Account } from '../../account/open-account';
import type { KeyValueStorage } from '../../services/services';
import { useServices } from '../../services/services-context';

// The code of an opened invite link is kept until the user accepts or declines it. It is stored
// outside any account, because the link can arrive before sign-in.
const STORAGE_KEY = 'pendingInviteCode';
const QUERY_KEY = [STORAGE_KEY];

/** A `code` of `null` removes the stored one. */
export async function savePendingInviteCode(
  secureStorage: KeyValueStorage,
  account: Account | null,
  code: string | null,
): Promise<void> {
  if (code === null) await secureStorage.removeItem(STORAGE_KEY);
  else await secureStorage.setItem(STORAGE_KEY, code);
  account?.queryClient.setQueryData(QUERY_KEY, code);
}

/** Returns `undefined` until the storage answers. */
export function usePendingInviteCode(): string | null | undefined {
  const { secureStorage } = useServices();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => secureStorage.getItem(STORAGE_KEY),
  });
  return query.isError ? null : query.data;
}

/** Opens the invite that was waiting when the calling layout mounted: after sign-in or a restart. */
export function useOpenPendingInvite(): void {
  const { secureStorage } = useServices();
  useEffect(() => {
    async function openPendingInvite(): Promise<void> {
      if ((await secureStorage.getItem(STORAGE_KEY)) !== null) router.navigate('/following');
    }
    openPendingInvite().catch(noop);
  }, [secureStorage]);
}
