import type { Clock } from '../clock.ts';

const FIRST_MS = 250;
const LONGEST_MS = 15_000;

/** Growing pauses between tries, spread out so that a whole office does not return at once. */
export class Backoff {
  private failures = 0;
  private readonly sleepers = new Set<() => void>();
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  pause(): Promise<void> {
    const longest = Math.min(FIRST_MS * 2 ** this.failures++, LONGEST_MS);
    return new Promise((resolve) => {
      const wake = () => {
        cancel();
        this.sleepers.delete(wake);
        resolve();
      };
      const cancel = this.clock.after(longest * (0.5 + Math.random() / 2), wake);
      this.sleepers.add(wake);
    });
  }

  /** Ends any pause now, and makes the next one short again. */
  reset() {
    this.failures = 0;
    for (const wake of this.sleepers) wake();
  }
}
