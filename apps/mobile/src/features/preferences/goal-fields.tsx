import seedling from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import moon from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import scales from '@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp';
import lightning from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import sparkles from '@lobehub/fluent-emoji-3d/assets/2728.webp';
import { goalSchema, type Goal, type Profile } from '@pcos/core';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ChoiceCard } from '../../ui/choice-card';
import { Tile } from '../../ui/tile';
import type { Tone } from '../../ui/tokens';
import type { PreferenceFieldsProps } from './preference-fields';

export const GOALS: Record<
  Goal,
  { title: string; subtitle: string; tone: Tone; illustration: number }
> = {
  cycle_regularity: {
    title: 'Cycle regularity',
    subtitle: 'Make sense of long cycles',
    tone: 'menstrual',
    illustration: moon,
  },
  energy: {
    title: 'Energy',
    subtitle: 'Fewer slumps through the day',
    tone: 'meal',
    illustration: lightning,
  },
  skin: {
    title: 'Skin',
    subtitle: 'See what goes with flare-ups',
    tone: 'luteal',
    illustration: sparkles,
  },
  fertility: {
    title: 'Fertility',
    subtitle: 'Keep a record for your care team',
    tone: 'primary',
    illustration: seedling,
  },
  weight: {
    title: 'Weight',
    subtitle: 'Gentle changes, at your pace',
    tone: 'water',
    illustration: scales,
  },
};

export function GoalFields({
  values,
  onChange,
}: PreferenceFieldsProps<Pick<Profile, 'goals'>>): ReactNode {
  return goalSchema.options.map((goal) => {
    const { title, subtitle, tone, illustration } = GOALS[goal];
    return (
      <ChoiceCard
        key={goal}
        role="checkbox"
        title={title}
        subtitle={subtitle}
        leading={<Tile tone={tone} illustration={illustration} />}
        isSelected={values.goals.includes(goal)}
        onPress={() => onChange({ goals: xor(values.goals, [goal]) })}
      />
    );
  });
}
