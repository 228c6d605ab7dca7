import { useLayoutEffect, useRef } from 'react';
import { useShown } from '../../ui/pane';
import type { CommandId } from './shortcut-table';

type Handler = () => unknown;

interface OfferOptions {
  /** Gives way to any other offer. Otherwise the latest wins. */
  fallback?: boolean;
  /** What it would act on, for the palette to say. */
  target?: string;
}

const offered = new Map<CommandId, { handler: Handler; target?: string }[]>();

/** Offers a command for as long as it is needed. */
export function offerCommand(id: CommandId, handler: Handler, options: OfferOptions = {}) {
  const offer = { handler, target: options.target };
  const others = offered.get(id) ?? [];
  offered.set(id, options.fallback ? [offer, ...others] : [...others, offer]);
  return () =>
    void offered.set(
      id,
      (offered.get(id) ?? []).filter((other) => other !== offer),
    );
}

/** Offers a command to the keyboard and the palette while this screen is in sight. */
export function useCommand(
  id: CommandId,
  handler: Handler | false | undefined,
  { fallback, target }: OfferOptions = {},
) {
  const active = useShown() && Boolean(handler);
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  useLayoutEffect(
    () =>
      active
        ? offerCommand(id, () => latest.current && latest.current(), { fallback, target })
        : undefined,
    [id, active, fallback, target],
  );
}

export const offerOf = (id: CommandId) => offered.get(id)?.at(-1);

/** Gives whether anything offered the command. */
export function runCommand(id: CommandId): boolean {
  const handler = offerOf(id)?.handler;
  handler?.();
  return handler !== undefined;
}
