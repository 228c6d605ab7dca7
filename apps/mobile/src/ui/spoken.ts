import { createContext } from 'react';

/**
 * The label of a control that shows several texts. Give them in the order in which they are drawn,
 * so that speech input finds the control by what it shows.
 */
export const spoken = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(', ');

/** Words for what only an icon or a dot shows. */
export function aside(...marks: (string | false | undefined)[]) {
  const words = spoken(...marks);
  return words && `(${words})`;
}

/** In a browser, inside a control that has a label of its own. */
export const InLabelledControl = createContext(false);
