import { expect, test } from 'vitest';
import { startTestServer } from '../support/server.ts';
import { simulate } from './support/simulation.ts';

// SIMULATION_SEEDS=1-200 runs a range.
const [first, last = first] = (process.env.SIMULATION_SEEDS ?? '1-3').split('-').map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

test.for(seeds)(
  'seed %i: nothing is lost, doubled, reordered or stale',
  { timeout: 180_000 },
  async (seed) => {
    const server = await startTestServer();
    try {
      const { mutations } = await simulate(server, seed, 500);
      expect(mutations).toBeGreaterThan(50);
    } finally {
      await server.stop();
    }
  },
);
