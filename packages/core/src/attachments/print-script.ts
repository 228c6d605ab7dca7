/**
 * Works the Print button of the tab that shows a PDF; a listener of the app's own would end with a
 * reload of the app's tab. It is inline because that tab has no service worker to bring a file offline.
 */
export const PRINT_SCRIPT = `document.querySelector('button').onclick = () => frames[0].print()`;
