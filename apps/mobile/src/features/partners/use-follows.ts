import type { Follow, PartnerView } from '@pcos/core';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { z } from 'zod';
import { useAccount } from '../../account/account-context';
import type { Account } from '../../account/open-account';
import { saveLocalValue, useLocalValue } from '../../account/use-local-value';
import { deleteFollow, fetchFollows, fetchPartnerView, redeemInvite } from '../../api/partner-api';
import type { LocalValue } from '../../storage/local-values';
import { describeError } from './error-messages';
import { useServerQuery } from './use-server-query';

const FOLLOWS_QUERY_KEY = ['follows'];
const LIST_QUERY_KEY = [...FOLLOWS_QUERY_KEY, 'list'];

/** All that the phone stores about following. It selects the first screen of an offline launch. */
const HAS_FOLLOWS: LocalValue<boolean | null> = {
  key: 'hasFollows',
  schema: z.boolean(),
  defaultValue: null,
};

/** Fetches the list and the open view again. */
export function refreshFollows({ queryClient }: Account): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: FOLLOWS_QUERY_KEY });
}

export function useFollows(): UseQueryResult<Follow[]> {
  const account = useAccount();
  return useServerQuery(LIST_QUERY_KEY, async () => {
    const follows = await fetchFollows(account.httpClient);
    await saveLocalValue(account, HAS_FOLLOWS, follows.length > 0);
    return follows;
  });
}

/** Returns the last known answer, or `undefined` while a new phone first asks the server. */
export function useHasFollows(): boolean | undefined {
  const { isFetched } = useFollows();
  const hasFollows = useLocalValue(HAS_FOLLOWS);
  if (hasFollows !== null) return hasFollows;
  return isFetched ? false : undefined;
}

/** The data is `null` when access has ended. */
export function usePartnerView(followId: string): UseQueryResult<PartnerView | null> {
  const { httpClient } = useAccount();
  return useServerQuery([...FOLLOWS_QUERY_KEY, followId], () =>
    fetchPartnerView(httpClient, followId),
  );
}

export function useRedeemInvite(): UseMutationResult<Follow, Error, string> {
  const account = useAccount();
  return useMutation({
    mutationFn: (code: string) => redeemInvite(account.httpClient, code),
    async onSuccess() {
      await saveLocalValue(account, HAS_FOLLOWS, true);
      await refreshFollows(account);
    },
  });
}

export function useDeleteFollow(followId: string): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => deleteFollow(account.httpClient, followId),
    onSuccess: () => refreshFollows(account),
    onError: (error) => toast.error(describeError(error)),
  });
}
