export { ACTIVITY_LEVELS, ActivityFields } from './activity-fields';
export { CycleFields } from './cycle-fields';
export { DietFields, DIETS } from './diet-fields';
export { AppearanceField, HideNumbersFields, UnitFields } from './display-fields';
export { GoalFields, GOALS } from './goal-fields';
export type { PreferenceFieldsProps } from './preference-fields';
