export function NotebookPageScreen() {
  return null;
}
