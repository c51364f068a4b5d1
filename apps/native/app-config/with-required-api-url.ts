import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from "expo/config-plugins";

function checkApiUrl<Config>(config: Config): Config {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (URL.parse(apiUrl)?.protocol === "https:") return config;
  throw new Error(
    `A release build needs an https URL in EXPO_PUBLIC_API_URL, but it is "${apiUrl}".`,
  );
}

/** Stops `expo prebuild` without the server's URL. Mods do not run for a web or bundle export. */
export const withRequiredApiUrl: ConfigPlugin = (config) =>
  withInfoPlist(withAndroidManifest(config, checkApiUrl), checkApiUrl);
