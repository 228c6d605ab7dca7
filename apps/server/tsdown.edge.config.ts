import { defineConfig } from 'tsdown';

// One file with no imports but Node's own, which is what the Supabase CLI then deploys.
export default defineConfig({
  entry: { index: 'src/notifications/edge-function.ts' },
  outDir: '../../supabase/functions/dispatch/dist',
  platform: 'node',
  deps: { alwaysBundle: [/./], onlyBundle: false },
  nodeProtocol: true,
  // Older versions of Deno give Node's globals only to code from npm.
  banner: `import { Buffer as NodeBuffer } from 'node:buffer';
import nodeProcess from 'node:process';
import { setImmediate as nodeSetImmediate } from 'node:timers';
globalThis.Buffer ??= NodeBuffer;
globalThis.process ??= nodeProcess;
globalThis.setImmediate ??= nodeSetImmediate;
globalThis.global ??= globalThis;`,
  outputOptions: { codeSplitting: false },
  dts: false,
});
