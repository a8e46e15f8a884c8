export { PlanRoutineTimerScreen as default } from '../../../features/path';
