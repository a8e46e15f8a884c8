// What development entry points, tests and benchmarks build a server from.
export { databaseUrlSchema, parseVariables, portSchema } from './configuration';
export { CONTENT_DIRECTORY } from './content-directory';
export { createServer, type ServerDependencies } from './create-server';
export { createDatabase, type Database, type Executor } from './database/database';
export { MIGRATION_DIRECTORY, migrateDatabase } from './database/migrate-database';
export * as schema from './database/schema';
export { createSmtpCodeSender, type Identity, type SignInProviders } from './features/accounts';
export { loadCatalogue, seedCatalogue } from './features/content';
export { createDirectoryPhotoStore } from './features/meals';
export { createMealAnalyser, type MealAnalyser } from './features/recognition';
export { RECORD_TABLES } from './features/records';
export { ApiError } from './http/api-error';
export { createAppStore, type AppStore } from './features/billing';
export type { App } from './http/app';
export type { RateLimits } from './http/rate-limits';
export { createLogger } from './logging/logger';
export { MODEL_DIRECTORY } from './model-directory';
export { runUntilSignal, type RunningService } from './run-until-signal';
