export { registerContentRoutes } from './content-routes';
export { loadCatalogue } from './load-catalogue';
export { seedCatalogue } from './stored-catalogue';
