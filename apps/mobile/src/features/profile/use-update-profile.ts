import type { Profile } from '@pcos/core';
import { useAccount } from '../../account/account-context';
import { useProfile } from '../../account/profile-context';
import { createRecordQueryKey } from '../../account/query-keys';
import { useWriteRecords } from '../../account/use-write-records';
import { createSave } from '../../sync/record-write';

export function useUpdateProfile(): (changes: Partial<Profile>) => Promise<void> {
  const { queryClient } = useAccount();
  const profile = useProfile();
  const writeRecords = useWriteRecords();
  const queryKey = createRecordQueryKey('profile', profile.id);
  return async (changes) => {
    // The cache holds a change before it is stored or rendered, so that a second builds on it.
    const changedProfile = {
      ...(queryClient.getQueryData<Profile>(queryKey) ?? profile),
      ...changes,
    };
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, changedProfile);
    const isSaved = await writeRecords([createSave('profile', changedProfile)]);
    if (!isSaved) await queryClient.invalidateQueries({ queryKey });
  };
}
