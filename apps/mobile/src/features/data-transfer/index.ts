export { ExportScreen } from './export/export-screen';
export { ImportOffer, useOpenRequestedImport } from './import/import-offer';
export { ImportScreen } from './import/import-screen';
