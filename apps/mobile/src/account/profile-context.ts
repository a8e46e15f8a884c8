import type { Profile } from '@pcos/core';
import { createContext } from 'react';
import { useRequiredContext } from '../services/use-required-context';

export const ProfileContext = createContext<Profile | null>(null);

/** For screens behind Onboarding, where the profile always exists. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
