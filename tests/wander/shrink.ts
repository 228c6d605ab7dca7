/**
 * Drops ever smaller runs of steps for as long as the rest still fails. Gives the shortest path
 * that it found within `maxTries` replays.
 */
export async function shortestPath<Step>(
  path: Step[],
  stillFails: (path: Step[]) => Promise<boolean>,
  maxTries: number,
) {
  let shortest = path;
  let tries = 0;
  for (let size = Math.ceil(path.length / 2); size > 0;) {
    const before = shortest.length;
    for (let start = 0; start < shortest.length && tries < maxTries; tries++) {
      const shorter = shortest.toSpliced(start, size);
      if (await stillFails(shorter)) shortest = shorter;
      else start += size;
    }
    // Dropping one step can make another needless, so single steps go round until none does.
    if (size > 1 || shortest.length === before) size = Math.floor(size / 2);
  }
  return shortest;
}
