export interface Clock {
  now(): number;
  /** Runs the task once after the delay. Returns a function that cancels it. */
  after(ms: number, task: () => void): () => void;
}

export const deviceClock: Clock = {
  now: () => Date.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};
