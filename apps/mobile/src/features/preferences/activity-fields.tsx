import bicycle from '@lobehub/fluent-emoji-3d/assets/1f6b2.webp';
import couch from '@lobehub/fluent-emoji-3d/assets/1f6cb-fe0f.webp';
import mountain from '@lobehub/fluent-emoji-3d/assets/26f0-fe0f.webp';
import shoe from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import { activityLevelSchema, type ActivityLevel, type Profile } from '@pcos/core';
import type { ReactNode } from 'react';
import { ChoiceCard } from '../../ui/choice-card';
import { Tile } from '../../ui/tile';
import type { Tone } from '../../ui/tokens';
import type { PreferenceFieldsProps } from './preference-fields';

export const ACTIVITY_LEVELS: Record<
  ActivityLevel,
  { title: string; subtitle: string; tone: Tone; illustration: number }
> = {
  low: {
    title: 'Mostly resting',
    subtitle: 'Not much movement at the moment',
    tone: 'luteal',
    illustration: couch,
  },
  light: {
    title: 'Lightly active',
    subtitle: 'Some walking on most days',
    tone: 'primary',
    illustration: shoe,
  },
  moderate: {
    title: 'Active',
    subtitle: 'Exercise two or three times a week',
    tone: 'water',
    illustration: bicycle,
  },
  high: {
    title: 'Very active',
    subtitle: 'Exercise on most days',
    tone: 'meal',
    illustration: mountain,
  },
};

type ActivityFieldsProps = PreferenceFieldsProps<Pick<Profile, 'activityLevel'>>;

export function ActivityFields({ values, onChange }: ActivityFieldsProps): ReactNode {
  return activityLevelSchema.options.map((activityLevel) => {
    const { title, subtitle, tone, illustration } = ACTIVITY_LEVELS[activityLevel];
    return (
      <ChoiceCard
        key={activityLevel}
        role="radio"
        title={title}
        subtitle={subtitle}
        leading={<Tile tone={tone} illustration={illustration} />}
        isSelected={values.activityLevel === activityLevel}
        onPress={() => onChange({ activityLevel })}
      />
    );
  });
}
