import { defineConfig } from 'tsdown';

// One file with no imports but Node's own, which is what the Supabase CLI then deploys.
export default defineConfig({
  entry: { index: 'src/notifications/edge-function.ts' },
  outDir: '../../supabase/functions/dispatch/dist',
  platform: 'node',
  deps: { alwaysBundle: [/./], onlyBundle: false },
  outputOptions: { codeSplitting: false },
  dts: false,
});
