import { createContext, use } from 'react';

export interface Pane {
  /** In sight, though it may not have the focus: a list stays so beside an open thread. */
  shown: boolean;
  /** The sidebar is there. */
  wide: boolean;
  /** A list is beside this screen, which so has Close for Back, and leaves banners to the list. */
  beside: boolean;
}

export const PaneContext = createContext<Pane>({ shown: true, wide: false, beside: false });

/** Where the navigator has put this screen. */
export const usePane = () => use(PaneContext);
