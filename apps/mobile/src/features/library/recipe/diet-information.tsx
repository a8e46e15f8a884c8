import { ALLERGEN_LABELS, type DietPreference, type Ingredient, type Recipe } from '@pcos/core';
import { compact, difference, uniq } from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useProfile } from '../../../account/profile-context';
import { Badge } from '../../../ui/badge';
import { Banner } from '../../../ui/banner';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DIETS } from '../../preferences';

const IMPLIED_DIETS: Partial<Record<DietPreference, DietPreference[]>> = {
  vegan: ['vegetarian', 'pescatarian', 'dairy_free'],
  vegetarian: ['pescatarian'],
};

/** The diets that a recipe suits, and a notice of the user's own diets that it does not. */
export function DietBadges({ recipe }: { recipe: Recipe }): ReactNode {
  const unsuitedDiets = difference(useProfile().dietPreferences, recipe.diets);
  const unsuitedNames = unsuitedDiets.map((diet) => DIETS[diet].title.toLowerCase());
  const impliedDiets = recipe.diets.flatMap((diet) => IMPLIED_DIETS[diet] ?? []);
  return (
    <>
      <Row isWrapping>
        {difference(recipe.diets, impliedDiets).map((diet) => (
          <Badge key={diet} label={DIETS[diet].title} />
        ))}
      </Row>
      {unsuitedNames.length > 0 && (
        <Banner
          icon={CircleAlert}
          tone="meal"
          message={`As written, this recipe isn't ${unsuitedNames.join(' or ')}.`}
        />
      )}
    </>
  );
}

export function AllergenCard(props: { recipe: Recipe; ingredients: Ingredient[] }): ReactNode {
  const { allergens, ingredientIds } = props.recipe;
  const names = allergens.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase());
  const advice = props.ingredients
    .filter(({ id }) => ingredientIds.includes(id))
    .map(({ labelAdvice }) => labelAdvice);
  return (
    <Card gap="xs">
      <Text variant="bodyStrong">
        {names.length > 0
          ? `Contains or may contain ${names.join(', ')}`
          : 'None of the 14 main allergens in typical ingredients'}
      </Text>
      <Text variant="caption" color="textMuted">
        {['Brands differ, so always check the labels.', ...uniq(compact(advice))].join(' ')}
      </Text>
    </Card>
  );
}
