import type { Profile } from '@pcos/core';
import { useProfile } from '../../account/profile-context';
import { useWriteRecords } from '../../account/use-write-records';
import { createSave } from '../../sync/record-write';

export function useUpdateProfile(): (changes: Partial<Profile>) => Promise<boolean> {
  const profile = useProfile();
  const writeRecords = useWriteRecords();
  return (changes) => writeRecords([createSave('profile', { ...profile, ...changes })]);
}
