import "@expo/metro-runtime";
import { LogBox } from "react-native";

import { registerApp } from "@/register-app";

import { getDevApiUrl } from "./api-url";
import { fakeBilling } from "./billing/fake-billing";
import { StorePanel } from "./billing/store-panel";
import { OfflineMap } from "./map/offline-map";
import { fakePush } from "./push/fake-push";
import { DemoSignIn } from "./sign-in/demo-sign-in";

// At sign-in, Expo Router renders the tabs one commit before it stores them. It reports their first
// preload as an error, and the next one succeeds.
LogBox.ignoreLogs(["The action 'PRELOAD'"]);

registerApp({
  apiUrl: getDevApiUrl(),
  billing: fakeBilling,
  push: fakePush,
  MeAccessory: StorePanel,
  MapPicker: OfflineMap,
  SignInAccessory: DemoSignIn,
});
