// Bundled into a bare page by store.spec.ts.
export { newId } from '../../../apps/mobile/src/platform/ids.web.ts';
export { openStore } from '../../../apps/mobile/src/platform/store.web.ts';
export { runCase } from '../../../apps/mobile/test/store-contract.ts';
