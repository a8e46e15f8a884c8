import Clock from 'lucide-react-native/icons/clock';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Moon from 'lucide-react-native/icons/moon';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { SectionHeader } from '../../../ui/headers';
import { Text } from '../../../ui/text';
import { NutrientGrid, ScoreCard } from '../../meals';
import { MEAL_TYPE_LABELS } from '../describe-content';
import { ItemScreen } from '../item-screen';
import { MissingBody, MissingItemScreen } from '../missing-content';
import { NoteCard } from '../note-card';
import { useContent } from '../use-content';
import { useOpenedItem } from '../use-opened-item';
import { AllergenCard, DietBadges } from './diet-information';
import { IngredientList } from './ingredient-list';
import { LogMealButton } from './log-meal-button';
import { MethodSteps } from './method-steps';

export function RecipeScreen(): ReactNode {
  const { catalogue } = useContent();
  const { item: recipe, isLocked } = useOpenedItem(catalogue?.recipes);
  if (!catalogue || !recipe) return <MissingItemScreen isRemoved={recipe === null} />;

  const body = isLocked ? null : recipe.body;
  const { ingredients } = catalogue;
  return (
    <ItemScreen
      item={recipe}
      overline={recipe.mealTypes.map((mealType) => MEAL_TYPE_LABELS[mealType]).join(' or ')}
      facts={[
        { icon: Clock, text: `${recipe.minutes} min` },
        ...(recipe.isMadeAhead ? [{ icon: Moon, text: 'Chill overnight' }] : []),
        { icon: Utensils, text: recipe.cuisine },
      ]}
      footer={body && <LogMealButton recipe={recipe} />}
    >
      <DietBadges recipe={recipe} />
      {body ? (
        <IngredientList
          lines={body.ingredients}
          ingredients={ingredients}
          baseServingCount={recipe.servingCount}
        />
      ) : (
        <MissingBody item={recipe} isLocked={isLocked} />
      )}
      <AllergenCard recipe={recipe} ingredients={ingredients} />
      {body && (
        <>
          <SectionHeader title="Method" />
          <MethodSteps steps={body.steps} />
          <NoteCard icon={Lightbulb} title="Cook's tip" tone="meal" text={body.tip} />
        </>
      )}
      <SectionHeader title="In one serving" />
      <NutrientGrid items={[recipe.nutrientsPerServing]} />
      <ScoreCard items={[recipe.nutrientsPerServing]} />
      <Text variant="caption" color="textMuted">
        Estimated from the ingredients. A serving is a starting point, so eat to your appetite.
      </Text>
    </ItemScreen>
  );
}
