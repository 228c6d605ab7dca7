/** Phones hand the screen reader's focus back by themselves when a modal closes. */
export function useReturnFocus(): void {}

/** Only a browser's keyboard moves through a list. */
export function focusCurrentRow(): void {}
