export async function openSystemSettings(): Promise<boolean> {
  return false;
}
