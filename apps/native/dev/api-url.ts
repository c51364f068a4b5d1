import Constants from "expo-constants";
import { Platform } from "react-native";

/** Return the origin of the dev server: the bundler's host, on the port that `npm run dev` chose. */
export function getDevApiUrl(): string {
  const url = new URL(
    Platform.OS === "web" ? location.origin : `http://${Constants.expoConfig?.hostUri}`,
  );
  // The end-to-end build has no separate port: Django serves it.
  url.port = process.env.EXPO_PUBLIC_DEV_API_PORT ?? url.port;
  return url.origin;
}
