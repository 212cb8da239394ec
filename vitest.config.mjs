import { defineConfig } from 'vitest/config';

const EMULATOR_TIMEOUTS = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['backend/domain/tests/**/*.test.js'] } },
      { test: { name: 'backend', include: ['backend/tests/**/*.test.js'], ...EMULATOR_TIMEOUTS } },
      { test: { name: 'dev', include: ['dev/tests/**/*.test.js'], ...EMULATOR_TIMEOUTS } },
      {
        test: {
          name: 'browser',
          include: ['e2e/browser/**/*.test.js'],
          globalSetup: ['e2e/browser/globalSetup.js'],
          ...EMULATOR_TIMEOUTS,
        },
      },
    ],
  },
});
