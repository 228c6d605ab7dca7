import { Activity, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { usePane } from './pane';

/**
 * Goes around a FlashList. On the web a covered screen has no size, so the list would measure its
 * rows as nothing, draw them all and lose its place.
 */
export function PausedWhileCovered({ children }: { children: ReactNode }) {
  const covered = !usePane().shown && Platform.OS === 'web';
  // A paused FlashList throws if it is given fewer rows, so it keeps its own until it runs again.
  const [wasCovered, setWasCovered] = useState(covered);
  // oxlint-disable-next-line react/set-state-in-effect -- The list runs again only after a commit.
  useLayoutEffect(() => setWasCovered(covered), [covered]);
  const paused = covered || wasCovered;
  const drawn = useRef(children);
  useLayoutEffect(() => {
    if (!paused) drawn.current = children;
  });
  // oxlint-disable-next-line react/refs -- It is what was last committed, and stands still while read.
  const shown = paused ? drawn.current : children;
  return <Activity mode={covered ? 'hidden' : 'visible'}>{shown}</Activity>;
}
