import { expect, test } from 'vitest';
import { shortestPath } from './shrink.ts';

const path = Array.from({ length: 100 }, (_, index) => index);
const needs =
  (...steps) =>
  async (tried) =>
    steps.every((step) => tried.includes(step));

test('keeps only the steps that a failure needs', async () => {
  expect(await shortestPath(path, needs(3, 58, 99), 200)).toEqual([3, 58, 99]);
});

test('gives a path that still fails when its replays run out', async () => {
  let replays = 0;
  const counted = (tried) => (replays++, needs(3, 99)(tried));
  const shorter = await shortestPath(path, counted, 5);
  expect(replays).toBe(5);
  expect(shorter).toEqual(expect.arrayContaining([3, 99]));
  expect(shorter.length).toBeLessThan(path.length);
});
