export { PlanLessonScreen, PlanRoutineTimerScreen } from './activities/content-screens';
export { PathChecklist } from './activities/path-checklist';
export { ShoppingListScreen } from './meals/shopping-list-screen';
export { PathScreen } from './path-screen';
export { PlanScreen } from './plan-screen';
export { AdjustScreen } from './setup/adjust-screen';
export { SetupScreen } from './setup/setup-screen';
