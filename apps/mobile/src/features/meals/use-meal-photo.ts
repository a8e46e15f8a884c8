import type { Meal } from '@pcos/core';
import { useQuery } from '@tanstack/react-query';
import { useAccount, useSyncStatus } from '../../account/account-context';
import type { Account } from '../../account/open-account';
import { downloadPhoto } from '../../api/meal-api';
import { isDisconnected } from '../../sync/sync-status';

interface MealPhoto {
  /** `null` without a photo, while it loads, and when it cannot be downloaded. */
  uri: string | null;
  isLoading: boolean;
  /** Resolves the URI again. The file moves after its upload, and the system can purge it. */
  reload: () => void;
}

async function loadPhotoUri(account: Account, mealId: string): Promise<string | null> {
  const { photoFiles, httpClient } = account;
  const localUri = await photoFiles.getUri(mealId);
  if (localUri !== null) return localUri;
  await photoFiles.save(mealId, await downloadPhoto(httpClient, mealId));
  await photoFiles.markEvictable(mealId);
  return photoFiles.getUri(mealId);
}

export function useMealPhoto({ id, hasPhoto }: Meal): MealPhoto {
  const account = useAccount();
  const isOffline = isDisconnected(useSyncStatus());
  const { data, isLoading, refetch } = useQuery({
    queryKey: ['mealPhoto', id],
    queryFn: () => loadPhotoUri(account, id),
    // Enabling a failed query again on reconnection repeats its download.
    enabled: (query) => hasPhoto && !(isOffline && query.state.status === 'error'),
  });
  return { uri: data ?? null, isLoading, reload: () => void refetch() };
}
