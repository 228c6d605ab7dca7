/** Runs the app's start. A phone needs its root component registered while the bundle runs. */
export const launch = (start: () => void): void => start();
