export { ExportScreen as default } from '../../../features/data-transfer';
