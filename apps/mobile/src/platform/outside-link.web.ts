/** A real anchor, so that the browser's own menu and preview work. */
export const outsideLink = (href: string) => ({
  href,
  hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
  dir: 'ltr',
});
