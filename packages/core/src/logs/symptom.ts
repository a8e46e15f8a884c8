import { z } from 'zod';
import { nameSchema } from '../text-schema';
import symptomGroups from './symptom-groups.json' with { type: 'json' };

const CUSTOM_KEY_PREFIX = 'custom:';

export interface Symptom {
  key: string;
  name: string;
}

export const SYMPTOM_GROUPS: { name: string; symptoms: Symptom[] }[] = symptomGroups;

const NAMES_BY_KEY = new Map(
  SYMPTOM_GROUPS.flatMap((group) => group.symptoms).map(({ key, name }) => [key, name]),
);

/** A symptom that the user added to the Log sheet. */
export const customSymptomSchema = z.object({ id: z.uuid(), name: nameSchema });
export type CustomSymptom = z.infer<typeof customSymptomSchema>;

/** The key holds the name, so that entries stay readable after the custom symptom is removed. */
export function createCustomSymptomKey(name: string): string {
  return `${CUSTOM_KEY_PREFIX}${name}`;
}

export function getSymptomName(symptomKey: string): string {
  return NAMES_BY_KEY.get(symptomKey) ?? symptomKey.replace(CUSTOM_KEY_PREFIX, '');
}
