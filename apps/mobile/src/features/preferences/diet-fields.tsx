import broccoli from '@lobehub/fluent-emoji-3d/assets/1f966.webp';
import carrot from '@lobehub/fluent-emoji-3d/assets/1f955.webp';
import coconut from '@lobehub/fluent-emoji-3d/assets/1f965.webp';
import fish from '@lobehub/fluent-emoji-3d/assets/1f41f.webp';
import peanuts from '@lobehub/fluent-emoji-3d/assets/1f95c.webp';
import rice from '@lobehub/fluent-emoji-3d/assets/1f35a.webp';
import pan from '@lobehub/fluent-emoji-3d/assets/1f958.webp';
import { dietPreferenceSchema, type DietPreference, type Profile } from '@pcos/core';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ChoiceCard } from '../../ui/choice-card';
import { Tile } from '../../ui/tile';
import type { Tone } from '../../ui/tokens';
import type { PreferenceFieldsProps } from './preference-fields';

export const DIETS: Record<DietPreference, { title: string; tone: Tone; illustration: number }> = {
  vegetarian: { title: 'Vegetarian', tone: 'meal', illustration: carrot },
  vegan: { title: 'Vegan', tone: 'primary', illustration: broccoli },
  pescatarian: { title: 'Pescatarian', tone: 'water', illustration: fish },
  gluten_free: { title: 'Gluten-free', tone: 'luteal', illustration: rice },
  dairy_free: { title: 'Dairy-free', tone: 'primary', illustration: coconut },
  nut_free: { title: 'Nut-free', tone: 'menstrual', illustration: peanuts },
  halal: { title: 'Halal', tone: 'meal', illustration: pan },
};

type DietFieldsProps = PreferenceFieldsProps<Pick<Profile, 'dietPreferences'>>;

export function DietFields({ values: { dietPreferences }, onChange }: DietFieldsProps): ReactNode {
  return dietPreferenceSchema.options.map((diet) => (
    <ChoiceCard
      key={diet}
      role="checkbox"
      title={DIETS[diet].title}
      leading={<Tile tone={DIETS[diet].tone} illustration={DIETS[diet].illustration} size={36} />}
      isSelected={dietPreferences.includes(diet)}
      onPress={() => onChange({ dietPreferences: xor(dietPreferences, [diet]) })}
    />
  ));
}
