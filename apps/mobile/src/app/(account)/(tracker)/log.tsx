export { LogSheet as default } from '../../../features/logs';
