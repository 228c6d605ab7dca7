import { PRINT_SCRIPT } from '@ttt/core/attachments/print-script';

const STYLE = `
  :root { color-scheme: light dark; font: 15px system-ui, sans-serif }
  body { margin: 0; height: 100vh; display: flex; flex-direction: column }
  header { display: flex; align-items: center; padding: 0 8px 0 16px }
  h1 { flex: 1; margin: 0; font: inherit; font-weight: 600; overflow-wrap: anywhere }
  a, button { padding: 13px 12px; border: 0; background: none; color: LinkText; font: inherit; text-decoration: none; cursor: pointer }
  iframe { flex: 1; border: 0 }
`;

/**
 * Shows a PDF in a new tab, and gives whether the browser allowed one. A browser's viewer names a
 * file after its address, and a blob's has no name, so our bar stands in for the viewer's. A named
 * address from the service worker would not do: Chromium's Download button goes past the worker.
 */
export function openPdfTab(content: Blob, name: string): boolean {
  const tab = window.open() as (Window & typeof globalThis) | null;
  if (!tab) return false;
  const { document } = tab;
  const add = <Tag extends keyof HTMLElementTagNameMap>(
    parent: Element,
    tag: Tag,
    props: Partial<HTMLElementTagNameMap[Tag]> = {},
  ) => parent.appendChild(Object.assign(document.createElement(tag), props));

  // Made by the new tab, so that it lasts exactly as long.
  const url = tab.URL.createObjectURL(content);
  document.title = name;
  add(document.head, 'style', { textContent: STYLE });
  const bar = add(document.body, 'header');
  add(document.body, 'iframe', { title: name, src: `${url}#toolbar=0` });
  add(bar, 'h1', { textContent: name });
  add(bar, 'button', { textContent: 'Print' });
  add(bar, 'a', { textContent: 'Download', href: url, download: name });
  add(document.body, 'script', { textContent: PRINT_SCRIPT });
  return true;
}
