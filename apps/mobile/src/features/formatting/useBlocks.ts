import type { Block, blocksOf } from '@ttt/core/formatting/blocks';
import { useEffect, useMemo, useState } from 'react';

let loaded: { blocksOf: typeof blocksOf } | undefined;

/** If it can't be loaded, messages show as they were typed. */
const load = () =>
  import('@ttt/core/formatting/blocks').then(
    (parser) => (loaded = parser),
    () => undefined,
  );

// Begun at start-up, so that it is there before a thread opens and no message changes its height.
void load();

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
