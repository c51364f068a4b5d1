import path from "node:path";

import type { ExpoConfig } from "expo/config";

const BACKGROUND_COLOR = "#0B0C10";
const PRIMARY_COLOR = "#FF8A4C";
const APPLICATION_ID = "app.takeboard";

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY;

// Absolute paths let `dev/app.config.ts` reuse this configuration from its own project root.
const getImagePath = (fileName: string): string => path.join(__dirname, "assets/images", fileName);
const getFontPath = (filePath: string): string =>
  require.resolve(`@expo-google-fonts/${filePath}.ttf`);

const fontFamilies = [
  {
    fontFamily: "DM Sans",
    fontDefinitions: [
      { weight: 400, path: getFontPath("dm-sans/400Regular/DMSans_400Regular") },
      {
        weight: 400,
        style: "italic",
        path: getFontPath("dm-sans/400Regular_Italic/DMSans_400Regular_Italic"),
      },
      { weight: 500, path: getFontPath("dm-sans/500Medium/DMSans_500Medium") },
      { weight: 600, path: getFontPath("dm-sans/600SemiBold/DMSans_600SemiBold") },
    ],
  },
  {
    fontFamily: "DM Serif Display",
    fontDefinitions: [
      { weight: 400, path: getFontPath("dm-serif-display/400Regular/DMSerifDisplay_400Regular") },
    ],
  },
  {
    fontFamily: "Geist Mono",
    fontDefinitions: [
      { weight: 400, path: getFontPath("geist-mono/400Regular/GeistMono_400Regular") },
      { weight: 600, path: getFontPath("geist-mono/600SemiBold/GeistMono_600SemiBold") },
    ],
  },
];

const config: ExpoConfig = {
  name: "Takeboard",
  slug: "takeboard",
  version: "1.0.0",
  scheme: "takeboard",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOR,
  icon: getImagePath("icon.png"),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: PRIMARY_COLOR,
      foregroundImage: getImagePath("android-icon-foreground.png"),
      monochromeImage: getImagePath("android-icon-monochrome.png"),
    },
  },
  web: { output: "single", favicon: getImagePath("favicon.png"), themeColor: BACKGROUND_COLOR },
  plugins: [
    "expo-router",
    [
      "expo-font",
      {
        android: { fonts: fontFamilies },
        ios: {
          fonts: fontFamilies.flatMap((family) => family.fontDefinitions.map((font) => font.path)),
        },
      },
    ],
    [
      "expo-splash-screen",
      {
        backgroundColor: BACKGROUND_COLOR,
        image: getImagePath("splash-icon.png"),
        imageWidth: 120,
      },
    ],
    "expo-localization",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-notifications", { color: PRIMARY_COLOR, icon: getImagePath("notification-icon.png"), defaultChannel: "mentions" }],
    ["expo-image-picker", { microphonePermission: false }],
    ["expo-location", { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false }],
    ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    "@react-native-community/datetimepicker",
  ],
  extra: { hasGoogleMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) } },
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
