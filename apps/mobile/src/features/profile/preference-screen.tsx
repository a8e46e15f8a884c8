import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile } from '../../account/profile-context';
import { NavigationHeader } from '../../ui/headers';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { PREFERENCE_SECTIONS } from './preference-sections';
import { useUpdateProfile } from './use-update-profile';

/** Each change is saved as it is made. */
export function PreferenceScreen(): ReactNode {
  const { sectionId } = useLocalSearchParams<{ sectionId: string }>();
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  const section = PREFERENCE_SECTIONS.find(({ id }) => id === sectionId);
  if (section === undefined) return <Redirect href="/profile" />;
  return (
    <Screen header={<NavigationHeader title={section.title} />}>
      <Text color="textMuted">{section.hint}</Text>
      {section.fieldGroups.map((FieldGroup, index) => (
        <FieldGroup key={index} values={profile} onChange={updateProfile} />
      ))}
    </Screen>
  );
}
