import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 60_000;

export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test,tools,bench}/**/*.test.ts'],
    // Keeps two cores busy, and the connections of a large machine within PostgreSQL's default limit.
    maxWorkers: 3,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
