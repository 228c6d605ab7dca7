import { createContext, use, useLayoutEffect } from 'react';
import { useShown } from './pane';

/** Takes the title of the browser's tab. Only the top screen is given it. */
export const PageTitleContext = createContext<((title?: string) => void) | undefined>(undefined);

/** Goes beside a screen's heading, so that the two never differ. */
export function PageTitle({ children: title }: { children: string | undefined }) {
  const setTitle = use(PageTitleContext);
  const shown = useShown();
  useLayoutEffect(() => {
    if (!shown || !setTitle) return;
    setTitle(title);
    return () => setTitle(undefined);
  }, [setTitle, shown, title]);
  return null;
}
