// The invite that sent the user to sign-in. It is stored, because the system may end the app
// while the user reads the sign-in code in their mail app.
import { deviceStorage, storeOptionalValue } from "@/lib/storage";

const STORAGE_KEY = "deferred-invite-token";

export function deferInvite(token: string): void {
  storeOptionalValue(deviceStorage, STORAGE_KEY, token);
}

export function takeDeferredInvite(): string | undefined {
  const token = deviceStorage.getString(STORAGE_KEY);
  deviceStorage.remove(STORAGE_KEY);
  return token;
}
