import {
  createCustomSymptomKey,
  SYMPTOM_GROUPS,
  type CustomSymptom,
  type SymptomUsage,
} from '@pcos/core';
import { difference, uniq } from 'es-toolkit';

const USUAL_SYMPTOM_COUNT = 6;
const BUILT_IN_KEYS = SYMPTOM_GROUPS.flatMap(({ symptoms }) => symptoms.map(({ key }) => key));

export interface SymptomSection {
  title: string;
  symptomKeys: string[];
}

interface SectionInput {
  /** Most used first. */
  usages: SymptomUsage[];
  customSymptoms: CustomSymptom[];
  selectedKeys: string[];
  /** The symptom of the entry being edited. */
  editedKey: string | undefined;
}

/** Returns the sections of the Symptom tab that have a symptom. Each symptom appears once. */
export function listSymptomSections(input: SectionInput): SymptomSection[] {
  const { usages, customSymptoms, selectedKeys, editedKey } = input;
  // A selected custom symptom stays in view after it is removed from the user's list.
  const customKeys = uniq([
    ...customSymptoms.map(({ name }) => createCustomSymptomKey(name)),
    ...difference(selectedKeys, BUILT_IN_KEYS),
  ]).sort();
  const usualKeys = usages
    .map(({ symptomKey }) => symptomKey)
    .filter((key) => BUILT_IN_KEYS.includes(key) || customKeys.includes(key))
    .slice(0, USUAL_SYMPTOM_COUNT);
  const sections = [
    { title: 'This entry', symptomKeys: editedKey === undefined ? [] : [editedKey] },
    { title: 'Your usual', symptomKeys: usualKeys },
    ...SYMPTOM_GROUPS.map(({ name, symptoms }) => ({
      title: name,
      symptomKeys: symptoms.map(({ key }) => key),
    })),
    { title: 'Your own', symptomKeys: customKeys },
  ];
  return sections
    .map(({ title, symptomKeys }, index) => {
      const earlierKeys = sections.slice(0, index).flatMap((section) => section.symptomKeys);
      return { title, symptomKeys: difference(symptomKeys, earlierKeys) };
    })
    .filter(({ symptomKeys }) => symptomKeys.length > 0);
}
