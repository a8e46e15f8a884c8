import type { Profile } from '@pcos/core';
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
  const hiddenCount = [hideCalories, hideMealScore, hideWeight].filter(Boolean).length;
  return hiddenCount === 0 ? 'Nothing hidden' : `${hiddenCount} of 3 hidden`;
}

export const PREFERENCE_SECTIONS: PreferenceSection[] = [
  {
    id: 'goals',
    title: 'Goals',
    icon: Target,
    tone: 'primary',
    describeValues: ({ goals }) =>
      goals.map((goal) => GOALS[goal].title).join(', ') || 'None chosen',
    fieldGroups: [GoalFields],
  },
  {
    id: 'diet',
    title: 'Diet',
    icon: Salad,
    tone: 'meal',
    describeValues: ({ dietPreferences }) =>
      dietPreferences.map((diet) => DIETS[diet].title).join(', ') || 'No restrictions',
    fieldGroups: [DietFields],
  },
  {
    id: 'activity',
    title: 'Activity',
    icon: Footprints,
    tone: 'primary',
    describeValues: ({ activityLevel }) => ACTIVITY_LEVELS[activityLevel].title,
    fieldGroups: [ActivityFields],
  },
  {
    id: 'cycle',
    title: 'Cycle settings',
    icon: Droplet,
    tone: 'menstrual',
    describeValues: describeCycle,
    fieldGroups: [CycleFields],
  },
  {
    id: 'numbers',
    title: 'Hide numbers',
    icon: EyeOff,
    tone: 'luteal',
    describeValues: describeHiddenNumbers,
    fieldGroups: [HideNumbersFields],
  },
  {
    id: 'display',
    title: 'Units and appearance',
    icon: SlidersHorizontal,
    tone: 'water',
    describeValues: ({ weightUnit, volumeUnit }) =>
      `${weightUnit}, ${volumeUnit.replace('_', ' ')}`,
    fieldGroups: [UnitFields, AppearanceField],
  },
];
