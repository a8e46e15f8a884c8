export { RoutineScreen as default } from '../../../../features/library';
