/** What one browser tab remembers for itself, through a reload too. A phone's app has one window. */
export const readTabValue = (_key: string): string | null => null;
export function writeTabValue(_key: string, _value: string): void {}
