import { AndroidConfig, type ConfigPlugin, withAndroidStyles } from "expo/config-plugins";

/** Gives Android's alerts and date pickers `primaryColor` instead of AppCompat's teal. */
export const withAccentColor: ConfigPlugin = (config) =>
  withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: "colorAccent",
      value: "@color/colorPrimary",
    });
    return stylesConfig;
  });
