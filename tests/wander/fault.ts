import { isDeepStrictEqual } from 'node:util';

/** A rule that does not hold. A shortened path must break the same one. */
export class Fault extends Error {
  readonly rule: string;

  constructor(rule: string, detail: string) {
    super(`${rule}: ${detail}`);
    this.rule = rule;
  }
}

export function mustHold(rule: string, holds: unknown, found: unknown): asserts holds {
  if (!holds) throw new Fault(rule, JSON.stringify(found));
}

export const mustEqual = (rule: string, shown: unknown, expected: unknown) =>
  mustHold(rule, isDeepStrictEqual(shown, expected), { shown, expected });
