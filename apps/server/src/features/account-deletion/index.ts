export { deleteAccount } from './delete-account';
export { createDeletionJobHandlers } from './deletion-jobs';
export { parseDeletionDigest } from './deletion-log';
export { registerDeletionRoute } from './deletion-route';
