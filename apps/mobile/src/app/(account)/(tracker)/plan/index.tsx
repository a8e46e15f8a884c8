export { PlanScreen as default } from '../../../../features/path';
