import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The default of one worker on two cores would idle while a fault test waits for the scheduler.
    maxWorkers: 3,
    projects: [
      { test: { name: 'domain', include: ['domain/**/*.test.ts'] } },
      {
        test: {
          name: 'server',
          include: ['server/**/*.test.ts', 'dev/server/**/*.test.ts'],
          globalSetup: 'server/test/globalSetup.ts',
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
