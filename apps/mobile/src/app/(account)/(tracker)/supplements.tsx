export { SupplementListScreen as default } from '../../../features/logs';
