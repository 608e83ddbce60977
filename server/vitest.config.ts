import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/**/*.s3.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Lets the child process that resizes large photos load TypeScript.
    env: { NODE_OPTIONS: '--import tsx' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
