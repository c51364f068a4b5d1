/** Return the server's origin. By default Django serves the web client, so it is the page's own. */
export function getProductionApiUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL || location.origin;
}
