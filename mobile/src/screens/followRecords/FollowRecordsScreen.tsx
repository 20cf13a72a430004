export function FollowRecordsScreen() {
  return null;
}
