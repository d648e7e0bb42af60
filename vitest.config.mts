import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    include: ['test/{domain,utils,api,faults}/**/*.test.ts'],
    globalSetup: ['test/faults/support/buildServer.ts', 'test/support/globalSetup.ts'],
    setupFiles: 'test/support/propertyTestSetup.ts',
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    // The default leaves one of two cores idle, and on many cores exhausts PostgreSQL's connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
