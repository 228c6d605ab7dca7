import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/*/src/**/*.test.ts', 'apps/server/src/**/*.test.ts', 'tests/**/*.test.ts'],
    globalSetup: 'tests/support/global-setup.ts',
    // Files that share a Supabase project would take each other's jobs and see each other's writes.
    fileParallelism: !process.env.TEST_SUPABASE_URL,
    // These only end a test that hangs: real servers on a busy machine need the room.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
