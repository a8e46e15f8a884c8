export { AdjustScreen as default } from '../../../../features/path';
