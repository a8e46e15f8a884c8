import { z } from 'zod';
import { nameSchema } from '../text-schema';
import symptomGroups from './symptom-groups.json' with { type: 'json' };

export const CUSTOM_SYMPTOM_KEY_PREFIX = 'custom:';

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
  return `${CUSTOM_SYMPTOM_KEY_PREFIX}${name}`;
}

export function getSymptomName(symptomKey: string): string {
  return NAMES_BY_KEY.get(symptomKey) ?? symptomKey.replace(CUSTOM_SYMPTOM_KEY_PREFIX, '');
}

/** Returns the key of the built-in or custom symptom with this name, in any letter case. */
export function findSymptomKey(
  name: string,
  customSymptoms: readonly CustomSymptom[],
): string | undefined {
  const customKeys = customSymptoms.map((symptom) => createCustomSymptomKey(symptom.name));
  return [...NAMES_BY_KEY.keys(), ...customKeys].find(
    (key) => getSymptomName(key).toLowerCase() === name.toLowerCase(),
  );
}

const SEVERITY_NAMES = ['Very mild', 'Mild', 'Moderate', 'Strong', 'Severe'];

export function getSeverityName(severity: number): string {
  const name = SEVERITY_NAMES[severity - 1];
  if (name === undefined) throw new RangeError('Invalid severity: expected an integer from 1 to 5');
  return name;
}
