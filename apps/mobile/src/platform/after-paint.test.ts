import { afterEach, expect, jest, test } from '@jest/globals';
import { afterPaint } from './after-paint';

jest.useFakeTimers();
afterEach(() => void jest.restoreAllMocks());

test.each([
  ['after a frame', () => {}],
  ['in a hidden tab', () => jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0)],
])('a task runs once %s, unless cancelled', (_, arrange) => {
  arrange();
  const [task, cancelled] = [jest.fn(), jest.fn()];
  afterPaint(task);
  afterPaint(cancelled)();
  expect(task).not.toHaveBeenCalled();
  jest.runAllTimers();
  expect(task).toHaveBeenCalledTimes(1);
  expect(cancelled).not.toHaveBeenCalled();
});
