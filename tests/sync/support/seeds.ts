/** Reads a list such as `1-200` or `3,7-9`. */
export const seedsIn = (list: string) =>
  list.split(',').flatMap((range) => {
    const [first, last = first] = range.split('-').map(Number);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
