/** `unavailable` means that this build has no push provider, so there is nothing to permit. */
export type PushPermission = "unavailable" | "undetermined" | "granted" | "denied";

/** The device half of push notifications. The server half is `takeboard.comments.push.Push`. */
export interface Push {
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<PushPermission>;
  /** Returns this device's token without prompting, or null when there is no provider. */
  register(): Promise<string | null>;
  /** Invalidates the token, so that messages stop even if the server missed the sign-out. */
  unregister(): Promise<void>;
  /**
   * Calls `listener` with the data of each tapped message, starting with the tap that launched
   * the app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (data: unknown) => void): () => void;
  /** Sets the number on the app icon. */
  setBadgeCount(count: number): Promise<void>;
}
