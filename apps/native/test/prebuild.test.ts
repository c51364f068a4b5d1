import { existsSync, readdirSync } from "node:fs";

import { PERMISSION_TEXTS } from "../app-config/permissions";
import { prebuildProject } from "./prebuild";

const LANGUAGES = ["en", "zh-Hans", "zh-Hant"];
const RESOURCES = "android/app/src/main/res";

let app;
let devApp;
let infoPlist;

beforeAll(async () => {
  app = await prebuildProject("apps/native", {
    APP_URL: "https://takeboard.test",
    EXPO_PUBLIC_API_URL: "https://takeboard.test",
  });
  devApp = await prebuildProject("apps/native/dev");
  infoPlist = app.readPlist("ios/Takeboard/Info.plist");
});

afterAll(() => {
  app?.remove();
  devApp?.remove();
});

function getLinkFilters({ manifest }) {
  return manifest.application[0].activity[0]["intent-filter"].filter(({ data }) => data);
}

describe("the release project", () => {
  test.each(["", "http://takeboard.test"])(
    "is not generated with EXPO_PUBLIC_API_URL=%j",
    async (apiUrl) => {
      await expect(prebuildProject("apps/native", { EXPO_PUBLIC_API_URL: apiUrl })).rejects.toThrow(
        "needs an https URL in EXPO_PUBLIC_API_URL",
      );
    },
  );

  test("has the application id on both platforms", () => {
    expect(app.readText("ios/Takeboard.xcodeproj/project.pbxproj")).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?app\.takeboard"?;/,
    );
    expect(app.readText("android/app/build.gradle")).toContain("applicationId 'app.takeboard'");
  });

  test.each([
    "ios/Takeboard/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png",
    "ios/Takeboard/Images.xcassets/SplashScreenLogo.imageset/image@3x.png",
    `${RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.webp`,
    `${RESOURCES}/mipmap-xxxhdpi/ic_launcher_monochrome.webp`,
    `${RESOURCES}/drawable-xxxhdpi/splashscreen_logo.png`,
    `${RESOURCES}/drawable-xxxhdpi/notification_icon.png`,
  ])("has the image %s", (filePath) => {
    expect(existsSync(app.getPath(filePath))).toBe(true);
  });

  test("gives Android's system dialogs the primary color", () => {
    expect(app.readText(`${RESOURCES}/values/styles.xml`)).toContain(
      '<item name="colorAccent">@color/colorPrimary</item>',
    );
    expect(app.readText(`${RESOURCES}/values/colors.xml`)).toContain('"colorPrimary">#FF8A4C<');
  });

  test("embeds the same seven font faces on both platforms", () => {
    const androidFiles = readdirSync(app.getPath(`${RESOURCES}/font`));

    expect(infoPlist.UIAppFonts).toHaveLength(7);
    expect(androidFiles.filter((name) => name.endsWith(".ttf"))).toHaveLength(7);
  });

  test.each(["DM Sans", "DM Serif Display", "Geist Mono"])("registers %s on Android", (family) => {
    expect(app.readText("android/app/src/main/java/app/takeboard/MainApplication.kt")).toContain(
      `addCustomFont(this, "${family}"`,
    );
  });

  test("opens its scheme and invite links on iOS", () => {
    const entitlements = app.readPlist("ios/Takeboard/Takeboard.entitlements");

    expect(infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ["takeboard", "app.takeboard"] },
    ]);
    expect(entitlements["com.apple.developer.associated-domains"]).toEqual([
      "applinks:takeboard.test",
    ]);
  });

  test("opens its scheme and invite links on Android", () => {
    const [schemeFilter, inviteFilter] = getLinkFilters(app);

    expect(schemeFilter.data).toEqual([{ $: { "android:scheme": "takeboard" } }]);
    expect(inviteFilter.$["android:autoVerify"]).toBe("true");
    expect(inviteFilter.data[0].$).toEqual({
      "android:scheme": "https",
      "android:host": "takeboard.test",
      "android:pathPrefix": "/invite/",
    });
  });

  test("declares the three languages", () => {
    const localeConfig = app.readText(`${RESOURCES}/xml/locales_config.xml`);

    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
    expect(localeConfig.match(/(?<=android:name=")[^"]+/g)).toEqual(LANGUAGES);
  });

  test.each(LANGUAGES)("has each iOS permission text, and no other, in %s", (language) => {
    const strings = app.readText(`ios/Takeboard/Supporting/${language}.lproj/InfoPlist.strings`);
    // expo-dev-launcher's build phase removes the local network text from release builds.
    const keys = Object.keys(infoPlist).filter(
      (key) => key.includes("Usage") && key !== "NSLocalNetworkUsageDescription",
    );

    expect(keys.sort()).toEqual(Object.keys(PERMISSION_TEXTS[language]).sort());
    for (const key of keys) expect(strings).toContain(PERMISSION_TEXTS[language][key]);
  });

  test("requests only the Android permissions that it uses", () => {
    const requestedNames = app.manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""));

    expect(requestedNames).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "INTERNET",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("has a privacy manifest without tracking", () => {
    const privacyManifest = app.readPlist("ios/Takeboard/PrivacyInfo.xcprivacy");

    expect(privacyManifest.NSPrivacyTracking).toBe(false);
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toHaveLength(4);
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toContainEqual(
      expect.objectContaining({
        NSPrivacyCollectedDataType: "NSPrivacyCollectedDataTypeEmailAddress",
      }),
    );
  });

  test("uses the backup rules that omit the session and the queue", () => {
    expect(app.manifest.application[0].$).toMatchObject({
      "android:fullBackupContent": "@xml/secure_store_backup_rules",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  test("refuses HTTP without TLS", () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: false });
    expect(app.manifest.application[0].$).not.toHaveProperty(["android:usesCleartextTraffic"]);
  });
});

describe("the development project", () => {
  test("installs beside the release, and opens the link that Metro prints", () => {
    expect(devApp.readText("android/app/build.gradle")).toContain("'app.takeboard.dev'");
    expect(getLinkFilters(devApp)[0].data).toContainEqual({
      $: { "android:scheme": "exp+takeboard" },
    });
  });

  test("allows HTTP on the local network", () => {
    expect(devApp.readPlist("ios/TakeboardDev/Info.plist").NSAppTransportSecurity).toEqual({
      NSAllowsLocalNetworking: true,
    });
    expect(devApp.readText("android/app/src/debug/AndroidManifest.xml")).toContain(
      'android:usesCleartextTraffic="true"',
    );
  });

  test("needs no iOS entitlement, so a free Apple account can sign it", () => {
    expect(devApp.readPlist("ios/TakeboardDev/TakeboardDev.entitlements")).toEqual({});
  });

  test.each(["ios", "android"])("links the release's native modules on %s", async (platform) => {
    const packageNames = await devApp.getLinkedPackages(platform);

    expect(packageNames).toEqual(await app.getLinkedPackages(platform));
    expect(packageNames).toEqual(expect.arrayContaining(["expo-dev-client", "react-native-mmkv"]));
  });

  test("keeps its package.json unchanged", () => {
    expect(JSON.parse(devApp.readText("package.json"))).toEqual(require("../dev/package.json"));
  });
});
