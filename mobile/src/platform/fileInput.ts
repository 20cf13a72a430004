// The browser's file dialog. Only `.web` modules import this one.

/** Resolves to no files if the user cancels or `signal` aborts. */
export async function chooseFiles(
  attributes: Pick<HTMLInputElement, 'accept' | 'multiple'>,
  signal?: AbortSignal,
): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), attributes);
  input.type = 'file';
  input.hidden = true;
  // A detached input can be garbage-collected while its dialog is open.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    signal?.addEventListener('abort', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}
