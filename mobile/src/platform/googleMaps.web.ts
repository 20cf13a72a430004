export function getGoogleMapsKey(): string {
  return process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_API_KEY ?? '';
}

export function hasGoogleMapsKey(): boolean {
  return getGoogleMapsKey() !== '';
}
