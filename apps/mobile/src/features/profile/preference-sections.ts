import type { Profile } from '@pcos/core';
import { compact } from 'es-toolkit';
import Droplet from 'lucide-react-native/icons/droplet';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Salad from 'lucide-react-native/icons/salad';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Target from 'lucide-react-native/icons/target';
import type { ComponentType } from 'react';
import { formatCount } from '../../format/format-count';
import type { IconSource } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';
import {
  ACTIVITY_LEVELS,
  ActivityFields,
  AppearanceField,
  CycleFields,
  DietFields,
  DIETS,
  GoalFields,
  GOALS,
  HideNumbersFields,
  UnitFields,
  type PreferenceFieldsProps,
} from '../preferences';

interface PreferenceSection {
  /** The last segment of the section's route. */
  id: string;
  title: string;
  /** Says what the section's settings affect. */
  hint: string;
  icon: IconSource;
  tone: Tone;
  describeValues: (profile: Profile) => string;
  fieldGroups: ComponentType<PreferenceFieldsProps<Profile>>[];
}

function describeCycle(profile: Profile): string {
  const cycle = profile.isCycleLengthVariable
    ? 'It varies'
    : `About ${profile.cycleLengthDays} days`;
  return `${cycle} · periods of ${formatCount(profile.periodLengthDays, 'day')}`;
}

function describeHiddenNumbers({ hideCalories, hideMealScore, hideWeight }: Profile): string {
  const names = compact([
    hideCalories && 'calories',
    hideMealScore && 'meal scores',
    hideWeight && 'weight',
  ]);
  return names.length === 0 ? 'Nothing hidden' : `Hiding ${names.join(', ')}`;
}

export const PREFERENCE_SECTIONS: PreferenceSection[] = [
  {
    id: 'goals',
    title: 'Goals',
    hint: 'Pick any. They shape the lessons of your next Path.',
    icon: Target,
    tone: 'primary',
    describeValues: ({ goals }) =>
      goals.map((goal) => GOALS[goal].title).join(', ') || 'None chosen',
    fieldGroups: [GoalFields],
  },
  {
    id: 'diet',
    title: 'Diet',
    hint: 'Pick any. The Library and new meal plans follow them.',
    icon: Salad,
    tone: 'meal',
    describeValues: ({ dietPreferences }) =>
      dietPreferences.map((diet) => DIETS[diet].title).join(', ') || 'No restrictions',
    fieldGroups: [DietFields],
  },
  {
    id: 'activity',
    title: 'Activity',
    hint: 'New workout plans start from here, and build up gently.',
    icon: Footprints,
    tone: 'primary',
    describeValues: ({ activityLevel }) => ACTIVITY_LEVELS[activityLevel].title,
    fieldGroups: [ActivityFields],
  },
  {
    id: 'cycle',
    title: 'Cycle settings',
    hint: 'Predictions start from these, and lean on your own cycles as you log them.',
    icon: Droplet,
    tone: 'menstrual',
    describeValues: describeCycle,
    fieldGroups: [CycleFields],
  },
  {
    id: 'numbers',
    title: 'Hide numbers',
    hint: "If a number doesn't help you, hide it. Everything else still works.",
    icon: EyeOff,
    tone: 'luteal',
    describeValues: describeHiddenNumbers,
    fieldGroups: [HideNumbersFields],
  },
  {
    id: 'display',
    title: 'Units and appearance',
    hint: 'These apply on every phone you sign in to.',
    icon: SlidersHorizontal,
    tone: 'water',
    describeValues: ({ weightUnit, volumeUnit }) =>
      `${weightUnit}, ${volumeUnit.replace('_', ' ')}`,
    fieldGroups: [UnitFields, AppearanceField],
  },
];
