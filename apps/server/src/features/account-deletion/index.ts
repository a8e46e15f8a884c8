export { createDeletionJobHandlers } from './deletion-jobs';
export { registerDeletionRoute } from './deletion-route';
