import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    expect: {
      poll: { interval: 10, timeout: 10_000 },
      requireAssertions: true,
    },
    hookTimeout: 60_000,
    include: ['{protocol,relay,bridge,cli,testkit}/src/**/*.test.ts'],
    testTimeout: 60_000,
  },
});
