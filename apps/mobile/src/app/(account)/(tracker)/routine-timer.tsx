export { RoutineTimerScreen as default } from '../../../features/library';
