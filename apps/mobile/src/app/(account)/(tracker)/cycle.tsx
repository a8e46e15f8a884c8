export { CycleScreen as default } from '../../../features/cycle';
