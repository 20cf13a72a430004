export function EntryEditScreen() {
  return null;
}
