export function FollowCreateScreen() {
  return null;
}
