import type { Page, WebSocketRoute } from "@playwright/test";

/**
 * Lets a test block the API and the socket for every tab of `page`'s device, while the network stays up
 * and the app itself still loads. Reloads `page`, because an open socket cannot be intercepted.
 */
export async function interceptServerConnection(page: Page) {
  const context = page.context();
  const sockets = new Set<WebSocketRoute>();
  let isReachable = true;

  await context.route("**/api/v1/**", (route) => (isReachable ? route.fallback() : route.abort()));
  await context.routeWebSocket(/\/socket\.io\//, (socket) => {
    if (!isReachable) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });
  await page.reload();

  return {
    async disconnect() {
      isReachable = false;
      await Promise.all([...sockets].map((socket) => socket.close()));
      sockets.clear();
    },
    reconnect() {
      isReachable = true;
    },
  };
}
