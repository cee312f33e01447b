import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Installing compiles SQLite wherever its ready-built copy cannot be downloaded.
  test: { include: ['e2e/package/*.test.ts'], testTimeout: 20 * 60_000 },
});
