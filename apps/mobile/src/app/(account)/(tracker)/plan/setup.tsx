export { SetupScreen as default } from '../../../../features/path';
