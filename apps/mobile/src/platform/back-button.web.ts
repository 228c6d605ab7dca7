/** The browser's Back button belongs to its history. */
export function useBackButton(_onBack: (() => void) | undefined): void {}
