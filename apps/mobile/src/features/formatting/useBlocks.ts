import type { Block, blocksOf } from '@ttt/core/formatting/blocks';
import { useEffect, useMemo, useState } from 'react';
import { afterPaint } from '../../platform/after-paint';

let loaded: { blocksOf: typeof blocksOf } | undefined;

/** If it can't be loaded, messages show as they were typed. */
const load = () =>
  import('@ttt/core/formatting/blocks').then(
    (parser) => (loaded = parser),
    () => undefined,
  );

/** For the first screen to call, so that no message changes its height after a thread has opened. */
export function useFormattingAhead() {
  useEffect(() => afterPaint(() => void load().then(warmUp)), []);
}

/** The patterns that find links are compiled on first use, which would hold up the first thread. */
const warmUp = () =>
  afterPaint(() => loaded?.blocksOf('One line. And www.example.com, *twice*.\nAnd again.'));

export function useBlocks(body: string): Block[] {
  const [parser, setParser] = useState(loaded);
  useEffect(() => {
    if (!parser) void load().then(setParser);
  }, [parser]);
  return useMemo(
    () => parser?.blocksOf(body) ?? [{ kind: 'text', runs: [{ text: body }] }],
    [parser, body],
  );
}
