import type { PickedFile } from './file-types';

/** Hears of files that are pasted or dropped, which only happens in a browser. */
export function onDroppedFiles(
  _onFiles: (files: PickedFile[]) => void,
  _onHover: (hovering: boolean) => void,
): () => void {
  return () => {};
}
