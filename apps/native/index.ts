import "@expo/metro-runtime";
import { getProductionApiUrl } from "@/lib/api-url";
import { unavailablePush } from "@/lib/push/unavailable-push";
import { registerApp } from "@/register-app";

registerApp({ apiUrl: getProductionApiUrl(), push: unavailablePush, MapPicker: null });
