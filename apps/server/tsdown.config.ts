import { defineConfig } from 'tsdown';

// Dependencies go in too: one bundle starts faster than thousands of files.
export default defineConfig({
  entry: 'src/cli/main.ts',
  platform: 'node',
  target: 'node24',
  deps: { alwaysBundle: [/./], onlyBundle: false },
  dts: false,
});
