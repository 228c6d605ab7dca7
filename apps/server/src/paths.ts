import { fileURLToPath } from 'node:url';

// This file must stay directly in src/: the bundle in dist/ is then as deep, and finds the same root.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));

export const sqlDir = fromRoot('supabase');
export const builtWebDir = fromRoot('apps/mobile/dist');
