import { test, type Browser } from '@playwright/test';
import { seededRandom } from '../sync/support/random.ts';
import { seedsIn } from '../sync/support/seeds.ts';
import { Fault } from './fault.ts';
import { shortestPath } from './shrink.ts';
import { describeStep, stepChooser, type Step } from './steps.ts';
import { startWalk, type Walk } from './walk.ts';

const SEEDS = seedsIn(process.env.WANDER_SEEDS ?? '1-4');
const STEPS = Number(process.env.WANDER_STEPS ?? 100);
const REPLAYS = Number(process.env.WANDER_REPLAYS ?? 20);

/** Gives the fault that the steps run into, if any. */
async function faultIn(browser: Browser, seed: number, takeSteps: (walk: Walk) => Promise<void>) {
  const walk = await startWalk(browser, seed);
  try {
    await walk.begin();
    await takeSteps(walk);
    return undefined;
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    for (const { name, page } of walk.wanderers)
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
    return error;
  } finally {
    await walk.stop();
  }
}

for (const seed of SEEDS) {
  test(`two people wander, seed ${seed}`, async ({ browser }) => {
    const random = seededRandom(seed);
    const choose = stepChooser(random);
    const path: Step[] = [];

    const fault = await faultIn(browser, seed, async (walk) => {
      let [wanderer, other] = walk.wanderers;
      while (path.length < STEPS) {
        if (random.chance(0.12)) [wanderer, other] = [other, wanderer];
        const step = choose(wanderer.name, walk.sightOf(wanderer), wanderer.isOnline());
        path.push(step);
        await test.step(describeStep(step), () => walk.take(step));
      }
    });
    if (!fault) return;

    const failsAlike = async (steps: Step[]) => {
      const again = await faultIn(browser, seed, async (walk) => {
        for (const step of steps) await walk.take(step);
      });
      return again?.rule === fault.rule;
    };
    const shortest = await shortestPath(path, failsAlike, REPLAYS);
    const sizes =
      seed % 2 === 1 ? 'Ana on a phone, Ben at a desk' : 'Ana at a desk, Ben on a phone';
    throw new Error(
      [
        `Seed ${seed} (${sizes}) failed at step ${path.length}.`,
        fault.message,
        'The shortest path found:',
        ...shortest.map((step) => `  ${describeStep(step)}`),
      ].join('\n'),
    );
  });
}
