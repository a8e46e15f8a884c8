export { EnterCodeScreen as default } from '../../../features/partners';
