import { defaultExclude, defineConfig } from 'vitest/config';

const otherStore = process.env.TEST_DATABASE_URL ? 'sqlite' : 'postgres';

export default defineConfig({
  test: {
    exclude: [...defaultExclude, `**/*.${otherStore}.test.ts`],
    expect: {
      poll: { interval: 10, timeout: 10_000 },
      requireAssertions: true,
    },
    hookTimeout: 60_000,
    include: ['{protocol,relay,bridge,cli,testkit}/src/**/*.test.ts'],
    testTimeout: 60_000,
  },
});
