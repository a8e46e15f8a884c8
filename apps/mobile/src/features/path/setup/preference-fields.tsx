import {
  ALLERGEN_LABELS,
  allergenSchema,
  equipmentSchema,
  foodGroupSchema,
  getMaxWorkoutMinutes,
  listMealShortages,
  listSuitableRecipes,
  type AvoidedFood,
  type Catalogue,
  type DietPreference,
  type FoodGroup,
  type IllustrationName,
  type PlanPreferences,
} from '@pcos/core';
import Info from 'lucide-react-native/icons/info';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useProfile } from '../../../account/profile-context';
import { Banner } from '../../../ui/banner';
import { CheckboxChips } from '../../../ui/checkbox-chips';
import { ChoiceCard } from '../../../ui/choice-card';
import { Overline } from '../../../ui/headers';
import { Column } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { EQUIPMENT_LABELS } from '../../library';
import { DIETS, type PreferenceFieldsProps } from '../../preferences';
import { ContentTile } from '../content-tile';
import { describeShortages } from '../meals/describe-shortages';

const DAILY_OPTIONS: { minutes: number; illustration: IllustrationName }[] = [
  { minutes: 15, illustration: 'feather' },
  { minutes: 25, illustration: 'shoe' },
  { minutes: 35, illustration: 'mountain' },
];

const COOKING_OPTIONS = [
  { value: 20, label: '20 min' },
  { value: 30, label: '30 min' },
  { value: 60, label: 'An hour' },
];

const FOOD_GROUP_LABELS: Record<FoodGroup, string> = {
  aubergine: 'Aubergine',
  avocado: 'Avocado',
  chilli: 'Chilli',
  coconut: 'Coconut',
  coriander: 'Coriander',
  mushrooms: 'Mushrooms',
  olives: 'Olives',
  onion_and_garlic: 'Onion and garlic',
  peppers: 'Peppers',
  pork: 'Pork',
  poultry: 'Poultry',
  pulses: 'Beans and lentils',
  red_meat: 'Red meat',
  tomatoes: 'Tomatoes',
};
const FOOD_LABELS: Record<AvoidedFood, string> = { ...ALLERGEN_LABELS, ...FOOD_GROUP_LABELS };

const MEAT_GROUPS: FoodGroup[] = ['pork', 'poultry', 'red_meat'];
const MEAT_FREE_DIETS: DietPreference[] = ['vegan', 'vegetarian', 'pescatarian'];

type FieldsProps = PreferenceFieldsProps<PlanPreferences>;

function FieldGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={{ paddingTop: SPACING.xs }}>
      <Overline>{title}</Overline>
      {children}
    </Column>
  );
}

export function TimeFields({ values, onChange }: FieldsProps): ReactNode {
  return (
    <>
      {DAILY_OPTIONS.map(({ minutes, illustration }) => (
        <ChoiceCard
          key={minutes}
          role="radio"
          title={`${minutes} minutes a day`}
          subtitle={`Workouts of up to ${getMaxWorkoutMinutes(minutes)} minutes`}
          leading={<ContentTile illustration={illustration} />}
          isSelected={values.dailyMinutes === minutes}
          onPress={() => onChange({ dailyMinutes: minutes })}
        />
      ))}
      <FieldGroup title="Kit you have">
        <CheckboxChips
          options={equipmentSchema.options}
          labels={EQUIPMENT_LABELS}
          selectedValues={values.equipment}
          onChange={(equipment) => onChange({ equipment })}
        />
        <Text variant="caption" color="textMuted">
          None is fine. A chair and a wall are enough.
        </Text>
      </FieldGroup>
    </>
  );
}

/** Leaves out the meats that the user's diet excludes already, unless they are selected. */
function useFoodGroupOptions(avoidedFoods: readonly AvoidedFood[]): FoodGroup[] {
  const isMeatFree = useProfile().dietPreferences.some((diet) => MEAT_FREE_DIETS.includes(diet));
  const foodGroups = foodGroupSchema.options.filter(
    (group) => !isMeatFree || !MEAT_GROUPS.includes(group) || avoidedFoods.includes(group),
  );
  return foodGroups.sort((a, b) => FOOD_GROUP_LABELS[a].localeCompare(FOOD_GROUP_LABELS[b]));
}

export function FoodFields({ values, onChange }: FieldsProps): ReactNode {
  const foodGroups = useFoodGroupOptions(values.avoidedFoods);
  const createChips = (foods: readonly AvoidedFood[]): ReactNode => (
    <CheckboxChips
      options={foods}
      labels={FOOD_LABELS}
      selectedValues={values.avoidedFoods}
      onChange={(avoidedFoods) => onChange({ avoidedFoods })}
    />
  );
  return (
    <>
      <FieldGroup title="Most time to cook a meal">
        <SegmentedControl
          label="Most time to cook a meal"
          options={COOKING_OPTIONS}
          value={values.cookingMinutes}
          onChange={(cookingMinutes) => onChange({ cookingMinutes })}
        />
      </FieldGroup>
      <FieldGroup title="Foods to leave out">{createChips(foodGroups)}</FieldGroup>
      <FieldGroup title="Allergens to leave out">
        {createChips(allergenSchema.options)}
        <Text variant="caption" color="textMuted">
          Brands differ, so always check the label if you have an allergy.
        </Text>
      </FieldGroup>
    </>
  );
}

/** Says how many recipes suit `preferences` and the profile's diet, or what they cannot fill. */
export function RecipeCountBanner(props: {
  catalogue: Catalogue;
  preferences: PlanPreferences;
}): ReactNode {
  const profile = useProfile();
  const recipes = listSuitableRecipes(props.catalogue.recipes, profile, props.preferences);
  const shortages = listMealShortages(recipes);
  if (shortages.length > 0) {
    return <Banner icon={Info} tone="meal" message={describeShortages(shortages)} />;
  }
  const diets = profile.dietPreferences.map((diet) => DIETS[diet].title.toLowerCase());
  const dietText = diets.length > 0 ? `, all ${diets.join(' and ')}` : '';
  return <Banner icon={Utensils} message={`${recipes.length} recipes fit${dietText}.`} />;
}
