import "@expo/metro-runtime";
import { googleMapPicker } from "@/components/map/google-map";
import { getProductionApiUrl } from "@/lib/api-url";
import { unavailableBilling } from "@/lib/billing/unavailable-billing";
import { unavailablePush } from "@/lib/push/unavailable-push";
import { registerApp } from "@/register-app";

registerApp({
  apiUrl: getProductionApiUrl(),
  billing: unavailableBilling,
  push: unavailablePush,
  MapPicker: googleMapPicker,
});
