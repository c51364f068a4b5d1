import type { Push } from "@/lib/push/push";

/** A message as the dev server's FakePush records it. */
export type RecordedMessage = {
  id: string;
  title: string;
  body: string;
  data: Record<string, string>;
};

/** The part of the fake that differs between a phone and a browser. */
export type PushDisplay = Pick<Push, "getPermission" | "requestPermission" | "subscribeToTaps"> & {
  showMessage(message: RecordedMessage): Promise<void>;
};
