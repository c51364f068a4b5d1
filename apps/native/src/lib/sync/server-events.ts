export const SERVER_EVENT_NAMES = [
  "shot:update",
  "shot:takes",
  "comment:new",
  "member:change",
  "project:update",
  "plan:update",
  "notification:new",
  "entitlement:change",
] as const;

export type ServerEventName = (typeof SERVER_EVENT_NAMES)[number];

type Subscription = { name: ServerEventName; handler: (payload: unknown) => void };

const subscriptions = new Set<Subscription>();

/** Returns a function that unsubscribes. */
export function subscribeToServerEvent(
  name: ServerEventName,
  handler: Subscription["handler"],
): () => void {
  const subscription = { name, handler };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

export function dispatchServerEvent(name: ServerEventName, payload: unknown): void {
  for (const subscription of subscriptions) {
    if (subscription.name === name) subscription.handler(payload);
  }
}
