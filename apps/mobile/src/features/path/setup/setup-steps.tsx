import {
  getBaselineSymptomScore,
  GOAL_SYMPTOM_KEYS,
  getSymptomName,
  type Catalogue,
} from '@pcos/core';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Banner } from '../../../ui/banner';
import type { PreferenceFieldsProps } from '../../preferences';
import { AimFields } from './aim-fields';
import { BodyFields } from './body-fields';
import { FoodConcernFields, MainGoalFields, SymptomRatingFields } from './goal-fields';
import { FoodFields, RecipeCountBanner, TimeFields } from './preference-fields';
import { getAim, type SetupAnswers, type SetupHistory } from './setup-answers';

interface SetupStep {
  title: string;
  hint: string;
  fields: ReactNode;
  isAnswered: boolean;
  /** Stays in view above the main button. */
  notice?: ReactNode;
}

interface SetupContext {
  history: SetupHistory;
  catalogue: Catalogue;
  isReplacingPlan: boolean;
}

type FieldsProps = PreferenceFieldsProps<SetupAnswers>;

/** Returns the step that asks for the goal's start value, unless the user's records give it. */
function listBaselineSteps(props: FieldsProps, history: SetupHistory): SetupStep[] {
  const { goal } = props.values;
  if (goal === null) return [];
  const isAnswered = getAim(props.values, history) !== null;
  if (goal === 'weight') {
    const hint =
      "These keep your aim within safe limits. A new weight is logged for today. Your age and height aren't saved.";
    return [
      { title: 'Where are you starting?', hint, fields: <BodyFields {...props} />, isAnswered },
    ];
  }
  const symptomNames = GOAL_SYMPTOM_KEYS[goal]?.map((key) => getSymptomName(key).toLowerCase());
  if (!symptomNames || getBaselineSymptomScore(history.recentDays, goal) !== null) return [];
  return [
    {
      title: 'How is a typical day?',
      hint: `Rate whichever bothers you most: ${symptomNames.join(', ')}.`,
      fields: <SymptomRatingFields {...props} />,
      isAnswered,
    },
  ];
}

export function listSetupSteps(
  props: FieldsProps,
  { history, catalogue, isReplacingPlan }: SetupContext,
): [SetupStep, ...SetupStep[]] {
  const aim = getAim(props.values, history);
  return [
    {
      title: 'Has food or eating ever felt difficult?',
      hint: "An eating disorder, say, or feeling out of control around food. It's more common with PCOS. You can skip this question.",
      fields: <FoodConcernFields {...props} />,
      isAnswered: true,
    },
    {
      title: 'What matters most right now?',
      hint: 'Choose one main goal. It shapes your lessons, your daily actions and your graph.',
      fields: <MainGoalFields {...props} />,
      isAnswered: props.values.goal !== null,
    },
    ...listBaselineSteps(props, history),
    {
      title: 'How much time do you have?',
      hint: 'Think of a busy day. Your lesson, workout and action all fit inside it.',
      fields: <TimeFields {...props} />,
      isAnswered: true,
    },
    {
      title: 'What works in your kitchen?',
      hint: 'Meals follow the diet in your profile. Where no recipe fits, the choice is left to you.',
      fields: <FoodFields {...props} />,
      isAnswered: true,
      notice: <RecipeCountBanner catalogue={catalogue} preferences={props.values} />,
    },
    {
      title: 'How long is your Path?',
      hint: 'It starts today and has three phases. Missing a day never sets you back.',
      fields: aim && <AimFields {...props} aim={aim} />,
      isAnswered: aim !== null,
      notice: isReplacingPlan && (
        <Banner icon={Info} message="This replaces your current plan. Your logs stay." />
      ),
    },
  ];
}
