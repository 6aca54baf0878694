/** Opens the browser's file chooser. Resolves to no files if it is cancelled. */
export function chooseFiles(mode: 'files' | 'directory'): Promise<File[]> {
  const input = document.body.appendChild(document.createElement('input'));
  input.type = 'file';
  input.hidden = true;
  input.multiple = true;
  input.webkitdirectory = mode === 'directory';
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  }).finally(() => input.remove());
}
