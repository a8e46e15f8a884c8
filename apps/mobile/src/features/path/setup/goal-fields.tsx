import { getSeverityName, goalSchema, MAX_SEVERITY } from '@pcos/core';
import { range } from 'es-toolkit';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import { ChoiceCard } from '../../../ui/choice-card';
import { Tile } from '../../../ui/tile';
import { GOALS, type PreferenceFieldsProps } from '../../preferences';
import { useIsWeightTopicAllowed } from '../use-path';
import type { SetupAnswers } from './setup-answers';

type FieldsProps = PreferenceFieldsProps<SetupAnswers>;

const FOOD_CONCERN_OPTIONS = [
  { value: 'no', title: 'No' },
  { value: 'yes', title: 'Yes, now or in the past' },
  { value: 'declined', title: "I'd rather not say" },
] as const;

export function FoodConcernFields({ values, onChange }: FieldsProps): ReactNode {
  return (
    <>
      {FOOD_CONCERN_OPTIONS.map(({ value, title }) => (
        <ChoiceCard
          key={value}
          role="radio"
          title={title}
          isSelected={values.foodConcern === value}
          onPress={() => onChange({ foodConcern: value })}
        />
      ))}
      {values.foodConcern === 'yes' && (
        <Banner
          icon={Heart}
          tone="luteal"
          message="Thank you for saying. Your plan will leave weight out, and Hide numbers in Profile hides calories and scores across the app. If a meal plan feels unhelpful, skip it. A GP can offer support."
        />
      )}
    </>
  );
}

export function MainGoalFields({ values, onChange }: FieldsProps): ReactNode {
  const isWeightOffered = useIsWeightTopicAllowed({ hasFoodConcern: values.foodConcern === 'yes' });
  return goalSchema.options
    .filter((goal) => goal !== 'weight' || isWeightOffered)
    .map((goal) => {
      const { tone, illustration, ...text } = GOALS[goal];
      return (
        <ChoiceCard
          key={goal}
          {...text}
          role="radio"
          leading={<Tile tone={tone} illustration={illustration} />}
          isSelected={values.goal === goal}
          onPress={() => onChange({ goal })}
        />
      );
    });
}

export function SymptomRatingFields({ values, onChange }: FieldsProps): ReactNode {
  return range(1, MAX_SEVERITY + 1).map((severity) => (
    <ChoiceCard
      key={severity}
      role="radio"
      title={`${severity} · ${getSeverityName(severity)}`}
      isSelected={values.symptomRating === severity}
      onPress={() => onChange({ symptomRating: severity })}
    />
  ));
}
