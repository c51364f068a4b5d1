import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { pressButton, renderApp, runOnServer, TestServer } from "./render-app";

export const DATE = "2031-05-14";
export const PIER = { placeName: "Pier 4", lat: 50.8, lng: -1.1 };

const FORECAST = {
  timeZone: "Europe/London",
  sunrise: "05:16",
  sunset: "20:46",
  dayType: "normal",
  status: "available",
  weather: { summary: "partly_cloudy", tempMinC: 12, tempMaxC: 18 },
  fetchedAt: "2031-05-13T09:00:00Z",
};

/** Creates a project with one call sheet. Assign to `forecast` to change the server's response. */
export function createSheetProject({ role = "editor", sheet = {}, crew = [] } = {}) {
  const server = new TestServer();
  const forecast = { ...FORECAST };
  server.addRoute("GET", "/forecast", ({ query }) => ({
    ...forecast,
    timeZone: query.timeZone || forecast.timeZone,
  }));
  const project = server.addProject({ role, title: "Night Ferry" });
  const dayId = project.addRow("shootDays", { date: DATE });
  project.addRow("callSheets", { shootDayId: dayId, generalCall: "17:30", ...sheet });
  for (const values of crew) project.addRow("crewCalls", { callSheetId: dayId, ...values });

  return {
    server,
    project,
    dayId,
    forecast,
    getSheet: () => project.getRows("callSheets")[0],
    openSheet: (services = {}) =>
      renderApp({ server, services, route: `/projects/${project.id}/call-sheet/${dayId}` }),
  };
}

/** Opens the picker labelled `label` and confirms `isoTimestamp` in the platform's own dialog. */
export async function pickDateTime(label: string, isoTimestamp: string): Promise<void> {
  const date = new Date(isoTimestamp);
  await pressButton(label);
  if (Platform.OS === "ios") {
    await fireEvent(screen.getByTestId("date-time-picker"), "valueChange", {}, date);
    await pressButton("Done");
  } else {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await runOnServer(() => onValueChange({}, date));
  }
}
