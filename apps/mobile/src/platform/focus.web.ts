import { useEffect, useState } from 'react';

/** On unmount, focuses whatever had the focus before the first render, and so before `autoFocus`. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      // Waits for the modal's focus trap to let go.
      queueMicrotask(() => {
        if (opener instanceof HTMLElement) opener.focus();
      });
    },
    [opener],
  );
}
