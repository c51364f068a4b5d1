import "@expo/metro-runtime";
import { unavailablePush } from "@/lib/push/unavailable-push";
import { registerApp } from "@/register-app";

import { getDevApiUrl } from "./api-url";
import { DemoSignIn } from "./sign-in/demo-sign-in";

registerApp({
  apiUrl: getDevApiUrl(),
  push: unavailablePush,
  MapPicker: null,
  SignInAccessory: DemoSignIn,
});
