import { type NativeStackNavigationOptions, Stack } from "expo-router";

import { BackButton } from "@/components/navigation/back-button";
import { renderScreenFrame } from "@/components/navigation/screen-frame";
import {
  FULL_SCREEN_OPTIONS,
  getSheetOptions,
  STACK_OPTIONS,
} from "@/components/navigation/screen-options";

// The first screen of a nested native stack gets no system Back button.
const FIRST_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  ...STACK_OPTIONS,
  headerLeft: () => <BackButton />,
  unstable_headerLeftItems: () => [
    { type: "custom", element: <BackButton />, hidesSharedBackground: true },
  ],
};

export function ProjectStack() {
  return (
    <Stack
      screenLayout={renderScreenFrame}
      screenOptions={({ navigation, route }) =>
        navigation.getState().routes[0]?.key === route.key ? FIRST_SCREEN_OPTIONS : STACK_OPTIONS
      }
    >
      <Stack.Screen name="(tabs)" />
      <Stack.Screen name="shots/[shotId]" />
      <Stack.Screen name="comments" />
      <Stack.Screen name="call-sheet/[dayId]" />
      <Stack.Screen name="location/[dayId]" />
      <Stack.Screen name="import" />
      <Stack.Screen name="settings" />

      <Stack.Screen name="on-set" options={FULL_SCREEN_OPTIONS} />
      <Stack.Screen name="playback" options={FULL_SCREEN_OPTIONS} />

      <Stack.Screen name="shot-numbers" options={getSheetOptions(0.7)} />
      <Stack.Screen name="share-link" options={getSheetOptions(0.7)} />
      <Stack.Screen name="export" options={getSheetOptions(0.7)} />
      <Stack.Screen name="invite" options={getSheetOptions()} />
      <Stack.Screen name="scenes/[sceneId]" options={getSheetOptions()} />
      <Stack.Screen name="days/[dayId]" options={getSheetOptions()} />
      <Stack.Screen name="day-scenes/[dayId]" options={getSheetOptions()} />
      <Stack.Screen name="crew/[crewCallId]" options={getSheetOptions()} />
      <Stack.Screen name="weather/[dayId]" options={getSheetOptions()} />
      <Stack.Screen name="time-zone/[dayId]" options={getSheetOptions()} />
    </Stack>
  );
}
