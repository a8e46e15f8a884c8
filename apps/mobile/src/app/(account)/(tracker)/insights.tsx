export { InsightsScreen as default } from '../../../features/patterns';
