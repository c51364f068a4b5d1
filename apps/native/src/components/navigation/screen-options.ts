import { DarkTheme, type NativeStackNavigationOptions, type Theme } from "expo-router";
import { Platform } from "react-native";

import { colors, fontFamilies } from "@/lib/theme";

export const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.background,
    text: colors.foreground,
    border: colors.border,
    notification: colors.primary,
  },
};

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  // Without it the header shows the route's file name until the screen sets a title.
  title: "",
  headerTransparent: false,
  headerShadowVisible: false,
  headerBackButtonDisplayMode: "minimal",
  headerTintColor: colors.foreground,
  headerStyle: { backgroundColor: colors.background },
  headerTitleStyle: { fontFamily: fontFamilies.display, fontSize: 20, fontWeight: "400" },
  // ScreenFrame draws the web header.
  ...Platform.select({ web: { header: () => null } }),
};

export const HEADERLESS_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

// Not a modal: on iOS, a modal would cover the screens that the root stack pushes, and the snackbar.
export const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  animation: "slide_from_bottom",
  // The Back swipe would compete with the pager and the seek bar.
  gestureEnabled: false,
};

// SheetFrame draws the scrim and the panel over the previous screen.
const WEB_SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: "transparentModal",
};

export function isSheet({ presentation }: NativeStackNavigationOptions): boolean {
  return presentation === getSheetOptions().presentation;
}

/**
 * `heightFraction` is the share of the screen that the sheet covers. There is one detent, because
 * Android lays the content out for the tallest and would hide the footer at the others.
 */
export function getSheetOptions(heightFraction = 0.92): NativeStackNavigationOptions {
  if (Platform.OS === "web") return WEB_SHEET_OPTIONS;
  return {
    headerShown: false,
    presentation: "formSheet",
    sheetAllowedDetents: [heightFraction],
    sheetGrabberVisible: true,
    sheetCornerRadius: 28,
    contentStyle: { backgroundColor: colors.surfaceNavigation },
  };
}
