import type { ShareListener } from './sharedFileTypes';

/** Delivers the files that are dropped on the page or pasted into it. */
export function subscribeToSharedFiles({ onShare, onError }: ShareListener): () => void {
  function deliverFiles(event: Event, transfer: DataTransfer | null): void {
    const files = Array.from(transfer?.files ?? []);
    if (files.length > 0) {
      event.preventDefault();
      onShare(files).catch(onError);
    }
  }

  function allowFileDrop(event: DragEvent): void {
    if (event.dataTransfer?.types.includes('Files')) {
      event.preventDefault();
    }
  }

  /** The browser would deliver one of the app's own images as a dropped file. */
  function preventImageDrag(event: DragEvent): void {
    if (event.target instanceof HTMLImageElement) {
      event.preventDefault();
    }
  }

  function handlePaste(event: ClipboardEvent): void {
    // Office apps copy text together with an image of it.
    const isTextPaste =
      (event.target instanceof HTMLInputElement || event.target instanceof HTMLTextAreaElement) &&
      event.clipboardData?.types.includes('text/plain');
    if (!isTextPaste) {
      deliverFiles(event, event.clipboardData);
    }
  }

  const controller = new AbortController();
  const options = { signal: controller.signal };
  window.addEventListener('dragstart', preventImageDrag, options);
  window.addEventListener('dragover', allowFileDrop, options);
  window.addEventListener('drop', (event) => deliverFiles(event, event.dataTransfer), options);
  window.addEventListener('paste', handlePaste, options);
  return () => controller.abort();
}
