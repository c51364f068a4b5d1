import { type NativeStackNavigationOptions, Stack } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";

import { BackButton } from "@/components/navigation/back-button";
import { renderScreenFrame } from "@/components/navigation/screen-frame";
import {
  FULL_SCREEN_OPTIONS,
  getSheetOptions,
  STACK_OPTIONS,
} from "@/components/navigation/screen-options";

const BACK_BUTTON_OPTIONS: NativeStackNavigationOptions = {
  headerLeft: () => <BackButton />,
  unstable_headerLeftItems: () => [
    { type: "custom", element: <BackButton />, hidesSharedBackground: true },
  ],
};

/** The first screen of a nested native stack gets no system Back button. */
function FirstScreenBackButton({ routeKey }: { routeKey: string }) {
  const isFirstScreen = useNavigationState((state) => state.routes[0].key === routeKey);
  return isFirstScreen && <Stack.Screen options={BACK_BUTTON_OPTIONS} />;
}

export function ProjectStack() {
  return (
    <Stack
      screenOptions={STACK_OPTIONS}
      screenLayout={(props) => (
        <>
          <FirstScreenBackButton routeKey={props.route.key} />
          {renderScreenFrame(props)}
        </>
      )}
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
