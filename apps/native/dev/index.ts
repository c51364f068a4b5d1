import "@expo/metro-runtime";
import { registerApp } from "@/register-app";

import { getDevApiUrl } from "./api-url";
import { fakeBilling } from "./billing/fake-billing";
import { StorePanel } from "./billing/store-panel";
import { OfflineMap } from "./map/offline-map";
import { fakePush } from "./push/fake-push";
import { DemoSignIn } from "./sign-in/demo-sign-in";

registerApp({
  apiUrl: getDevApiUrl(),
  billing: fakeBilling,
  push: fakePush,
  MeAccessory: StorePanel,
  MapPicker: OfflineMap,
  SignInAccessory: DemoSignIn,
});
