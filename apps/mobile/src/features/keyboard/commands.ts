import { useLayoutEffect, useRef } from 'react';
import { useShown } from '../../ui/pane';
import type { CommandId } from './shortcut-table';

type Handler = () => unknown;

const offered = new Map<CommandId, Handler[]>();

/** Offers a command for as long as it is needed. The latest offer wins, but a fallback never. */
export function offerCommand(id: CommandId, handler: Handler, fallback = false) {
  const others = offered.get(id) ?? [];
  offered.set(id, fallback ? [handler, ...others] : [...others, handler]);
  return () =>
    void offered.set(
      id,
      (offered.get(id) ?? []).filter((other) => other !== handler),
    );
}

/** Offers a command to the keyboard and the palette while this screen is in sight. */
export function useCommand(
  id: CommandId,
  handler: Handler | false | undefined,
  { fallback = false } = {},
) {
  const active = useShown() && Boolean(handler);
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  useLayoutEffect(
    () =>
      active ? offerCommand(id, () => latest.current && latest.current(), fallback) : undefined,
    [id, active, fallback],
  );
}

export const isOffered = (id: CommandId) => Boolean(offered.get(id)?.length);

/** Gives whether anything offered the command. */
export function runCommand(id: CommandId): boolean {
  const handler = offered.get(id)?.at(-1);
  handler?.();
  return handler !== undefined;
}
