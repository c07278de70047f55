import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      'packages/*/src/**/*.test.ts',
      'apps/{server,backoffice}/{src,test}/**/*.test.ts',
      'dev/{server,fake-api}/**/*.test.ts',
      'e2e/backoffice/**/*.test.ts',
    ],
    // Neither UTC nor Bogotá, so that a dependency on the process's time zone fails a test.
    env: { TZ: 'Europe/Madrid' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
