import { memo, type ReactNode } from 'react';
import { useShown } from './pane';

/** Goes around a list, which then costs nothing until its screen is in sight again. */
export function PausedWhileCovered({ children }: { children: ReactNode }) {
  return <Pausable paused={!useShown()}>{children}</Pausable>;
}

const Pausable = memo(
  function Pausable({ paused, children }: { paused: boolean; children: ReactNode }) {
    // Only a list that starts out covered is ever rendered while paused.
    return paused ? null : children;
  },
  (_, next) => next.paused,
);
