import type { PickedFile } from './file-types';
import { picked } from './pickers.web';

export function onDroppedFiles(
  onFiles: (files: PickedFile[]) => void,
  onHover: (hovering: boolean) => void,
): () => void {
  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true };

  function take(event: Event, data: DataTransfer | null) {
    onHover(false);
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles(picked(data.files));
  }

  function paste(event: ClipboardEvent) {
    // Word and Excel put a picture of the copied text beside the text itself.
    const types = event.clipboardData?.types ?? [];
    if (types.includes('text/html') && types.includes('text/plain')) return;
    take(event, event.clipboardData);
  }

  function hover(event: DragEvent) {
    if (!event.dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    onHover(true);
  }

  document.addEventListener('paste', paste, options);
  document.addEventListener('dragover', hover, options);
  document.addEventListener('dragleave', (event) => event.relatedTarget ?? onHover(false), options);
  document.addEventListener('drop', (event) => take(event, event.dataTransfer), options);
  return () => listening.abort();
}
