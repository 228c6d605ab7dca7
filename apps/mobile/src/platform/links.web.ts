/** React Navigation reads the address bar, which keeps a link through a sign-in. */
export const linkSource = { prefixes: [] };

export function forgetLink(): void {
  history.replaceState(null, '', '/');
}
