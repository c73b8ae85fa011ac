import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/**/*.test.{ts,tsx}'],
    globalSetup: 'tests/support/globalSetup.ts',
    // Each file builds its own app and database, so a worker imports and warms up the code once.
    isolate: false,
    // Each worker opens up to 10 connections a server, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    restoreMocks: true,
    testTimeout: 45_000,
    hookTimeout: 30_000,
  },
});
