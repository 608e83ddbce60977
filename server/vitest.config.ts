import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/**/*.s3.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own database and server, so files can share one module cache.
    isolate: false,
    // Lets the child process that resizes large photos load TypeScript.
    env: { NODE_OPTIONS: '--import tsx' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
