import { lazy, Suspense } from 'react';
import type { DesktopProps } from './Desktop';

const Loaded = lazy(async () => ({ default: (await import('./Desktop')).Desktop }));

/** A phone's browser never loads this part. */
export const Desktop = (props: DesktopProps) => (
  <Suspense>
    <Loaded {...props} />
  </Suspense>
);

/** A mouse is the only sign of one. */
export const hasKeyboard = () => matchMedia('(any-pointer: fine)').matches;
