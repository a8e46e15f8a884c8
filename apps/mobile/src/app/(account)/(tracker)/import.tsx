export { ImportScreen as default } from '../../../features/data-transfer';
