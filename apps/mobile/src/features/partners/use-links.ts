import { linkSettingsSchema, type LinkSettings, type PartnerLink } from '@pcos/core';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { useAccount } from '../../account/account-context';
import type { Account } from '../../account/open-account';
import { createInvite, fetchLinks, revokeLink, updateLink } from '../../api/partner-api';
import { describeError } from './error-messages';
import { useServerQuery } from './use-server-query';

const LINKS_QUERY_KEY = ['partnerLinks'];

/** Applies a change that the server has confirmed, and discards any fetch that began before it. */
async function updateCachedLinks(
  { queryClient }: Account,
  updateLinks: (links: PartnerLink[]) => PartnerLink[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: LINKS_QUERY_KEY });
  queryClient.setQueryData<PartnerLink[]>(LINKS_QUERY_KEY, (links = []) => updateLinks(links));
}

export function useLinks(): UseQueryResult<PartnerLink[]> {
  const { httpClient } = useAccount();
  return useServerQuery(LINKS_QUERY_KEY, () => fetchLinks(httpClient));
}

export function useCreateInvite(): UseMutationResult<PartnerLink, Error, LinkSettings> {
  const account = useAccount();
  return useMutation({
    mutationFn: (settings: LinkSettings) => createInvite(account.httpClient, settings),
    onSuccess: (link) =>
      updateCachedLinks(account, (links) => [...links.filter(({ id }) => id !== link.id), link]),
  });
}

/** Updates of one link are sent one at a time, so the last choice is the one stored. */
export function useUpdateLink(linkId: string): UseMutationResult<void, Error, LinkSettings> {
  const account = useAccount();
  return useMutation({
    scope: { id: linkId },
    async mutationFn(values: LinkSettings) {
      const settings = linkSettingsSchema.parse(values);
      await updateLink(account.httpClient, linkId, settings);
      await updateCachedLinks(account, (links) =>
        links.map((link) => (link.id === linkId ? { ...link, ...settings } : link)),
      );
    },
    onError: (error) => toast.error(`That change wasn't saved. ${describeError(error)}`),
  });
}

/** Calls `onRevoked` before the link leaves the cached list. */
export function useRevokeLink(
  linkId: string,
  onRevoked: () => void,
): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => revokeLink(account.httpClient, linkId),
    async onSuccess() {
      onRevoked();
      await updateCachedLinks(account, (links) => links.filter((link) => link.id !== linkId));
    },
    onError: (error) => toast.error(`Nothing has changed. ${describeError(error)}`),
  });
}
