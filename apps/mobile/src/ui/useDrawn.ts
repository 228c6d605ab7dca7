import { useDeferredValue } from 'react';

/** False in a component's first render, so that what nobody sees need not hold up its first paint. */
export const useDrawn = () => useDeferredValue(true, false);
