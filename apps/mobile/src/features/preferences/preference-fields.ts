/** The props of a group of fields that edits part of the profile, in Onboarding or Profile. */
export interface PreferenceFieldsProps<Values> {
  values: Values;
  onChange: (changes: Partial<Values>) => unknown;
}
